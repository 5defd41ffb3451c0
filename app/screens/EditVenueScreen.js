import { venueChanges } from '@city-plans/rules/venues/schemas.js';
import MapPin from 'lucide-react-native/icons/map-pin';
import ActionBar from '../components/ActionBar';
import ContactFields from '../components/business/ContactFields';
import IdentityFields from '../components/business/IdentityFields';
import ListingSwitch from '../components/business/ListingSwitch';
import OfferFields from '../components/business/OfferFields';
import OwnedVenue from '../components/business/OwnedVenue';
import Form from '../components/Form';
import FormField from '../components/FormField';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import SubmitButton from '../components/SubmitButton';
import { useChangeVenue } from '../hooks/useVenues';
import { openScreen } from '../services/navigation';

const TEXTS = ['name', 'description', 'address', 'area', 'phone', 'website'];
const CHOICES = ['category', 'cuisines', 'priceLevel', 'diets', 'wheelchair', 'outdoorSeating'];

const formValuesOf = (venue) =>
    Object.fromEntries([
        ...TEXTS.map((name) => [name, venue[name] ?? '']),
        ...CHOICES.map((name) => [name, venue[name]]),
    ]);

export default function EditVenueScreen({ route }) {
    return (
        <OwnedVenue venueId={route.params.venueId} title="Venue details">
            {(venue) => <DetailsForm venue={venue} />}
        </OwnedVenue>
    );
}

function DetailsForm({ venue }) {
    const change = useChangeVenue(venue.id, { quiet: true, success: 'Details saved' });

    async function handleSubmit(values, { resetForm }) {
        resetForm({ values: formValuesOf(await change.mutateAsync(values)) });
    }

    const saveBar = (
        <ActionBar>
            <SubmitButton title="Save details" />
        </ActionBar>
    );

    return (
        <Form initialValues={formValuesOf(venue)} schema={venueChanges} onSubmit={handleSubmit}>
            {({ dirty }) => (
                <Screen title="Venue details" subtitle={venue.name} footer={dirty && saveBar}>
                    <IdentityFields />
                    <FormField name="description" label="About (optional)" maxLength={500} multiline />
                    <ContactFields cityId={venue.city} />
                    <OfferFields venue={venue} />
                    <ListRow
                        icon={MapPin}
                        title="Move the pin"
                        onPress={() => openScreen('VenuePin', { venueId: venue.id })}
                    />
                    {venue.status !== 'pending' && <ListingSwitch venue={venue} />}
                </Screen>
            )}
        </Form>
    );
}
