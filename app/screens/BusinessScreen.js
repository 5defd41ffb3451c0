import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useEffect } from 'react';
import OwnerHome from '../components/business/OwnerHome';
import Chip from '../components/Chip';
import ChipRow from '../components/ChipRow';
import DoorHome from '../components/door/DoorHome';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import MemberScreen from '../components/MemberScreen';
import Screen from '../components/Screen';
import { usePreference } from '../hooks/usePreference';
import { accountKey } from '../services/storage';

const INVITATION = {
    icon: Store,
    title: 'Run your venue here',
    message: 'Take reservations, post offers and sell tickets. It is free to start.',
};

export default function BusinessScreen({ navigation, route }) {
    return (
        <MemberScreen title="Business" invitation={INVITATION}>
            {({ venues }) => <VenueHome navigation={navigation} route={route} venues={venues} />}
        </MemberScreen>
    );
}

function VenueHome({ navigation, route, venues }) {
    const [chosenId, choose, isLoaded] = usePreference(accountKey('businessVenue'));
    const venue = venues.find(({ id }) => id === chosenId) ?? venues[0];

    // A notice or a new venue opens the tab at that venue.
    const askedId = route.params?.venueId;
    useEffect(() => {
        if (!askedId) return;
        choose(askedId);
        navigation.setParams({ venueId: undefined });
    }, [askedId, choose, navigation]);

    const addVenue = () => navigation.navigate('NewVenue');
    if (!venue || !isLoaded) {
        return (
            <Screen title="Business">
                {isLoaded && <EmptyState {...INVITATION} action="Add your venue" onAction={addVenue} />}
            </Screen>
        );
    }

    const isOwner = venue.role === 'owner';
    const add = isOwner && <IconButton icon={Plus} label="Add a venue" onPress={addVenue} />;

    return (
        <Screen title="Business" right={add}>
            {venues.length > 1 && (
                <ChipRow bleed>
                    {venues.map(({ id, name }) => (
                        <Chip key={id} title={name} selected={id === venue.id} onPress={() => choose(id)} />
                    ))}
                </ChipRow>
            )}
            {isOwner ? <OwnerHome key={venue.id} venueId={venue.id} /> : <DoorHome venue={venue} />}
        </Screen>
    );
}
