import { venueBasics } from '@city-plans/rules/venues/schemas.js';
import { useEffect, useState } from 'react';
import ActionBar from '../components/ActionBar';
import CityField from '../components/city/CityField';
import ClaimSuggestions from '../components/business/ClaimSuggestions';
import ContactFields from '../components/business/ContactFields';
import IdentityFields from '../components/business/IdentityFields';
import Form from '../components/Form';
import FormField from '../components/FormField';
import WeekField from '../components/hours/WeekField';
import Screen from '../components/Screen';
import SubmitButton from '../components/SubmitButton';
import Text from '../components/Text';
import { useCity } from '../context/CityContext';
import { useCreateVenue } from '../hooks/useVenues';

const BLANK = { name: '', category: '', address: '', area: '', phone: '', website: '', hours: null };

export default function NewVenueScreen({ navigation }) {
    const { city } = useCity();
    const create = useCreateVenue();
    // Leaving waits a render, so that the form no longer asks about unsaved changes.
    const [next, setNext] = useState(null);
    useEffect(() => {
        if (next) navigation.replace(...next);
    }, [next, navigation]);

    async function handleSubmit(values) {
        const venue = await create.mutateAsync(values);
        setNext(['VenuePin', { venueId: venue.id }]);
    }

    const footer = (
        <ActionBar>
            <SubmitButton title="Continue to the map" />
        </ActionBar>
    );

    return (
        <Form
            initialValues={{ ...BLANK, city: city?.id ?? '' }}
            schema={venueBasics}
            guard={!next}
            onSubmit={handleSubmit}
        >
            {({ values }) => (
                <Screen title="Add your venue" subtitle="Step 1 of 2" footer={footer}>
                    <Text color="secondary">
                        It's free. Once you are listed you can take reservations, post offers and sell tickets.
                    </Text>
                    <FormField name="city" as={CityField} label="City" />
                    <IdentityFields>
                        <ClaimSuggestions
                            cityId={values.city}
                            name={values.name}
                            onClaimed={({ id }) => setNext(['Place', { id }])}
                        />
                    </IdentityFields>
                    <ContactFields cityId={values.city} />
                    <WeekField name="hours" label="Opening hours" />
                </Screen>
            )}
        </Form>
    );
}
