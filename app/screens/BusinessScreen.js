import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import OwnerHome from '../components/business/OwnerHome';
import Chip from '../components/Chip';
import ChipRow from '../components/ChipRow';
import DoorHome from '../components/door/DoorHome';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import { useSession } from '../context/SessionContext';
import { usePreference } from '../hooks/usePreference';
import { accountKey } from '../services/storage';

export default function BusinessScreen({ navigation, route }) {
    const venues = useSession().user?.venues ?? [];
    const [chosenId, choose, isLoaded] = usePreference(accountKey('businessVenue'));
    const venue = venues.find(({ id }) => id === chosenId) ?? venues[0];

    // A notice or a new venue opens the tab at that venue.
    const askedId = route.params?.venueId;
    useEffect(() => {
        if (!askedId) return;
        choose(askedId);
        navigation.setParams({ venueId: undefined });
    }, [askedId, choose, navigation]);

    if (!venue || !isLoaded) return <Screen title="Business" />;

    const isOwner = venue.role === 'owner';
    const add = isOwner && (
        <IconButton icon={Plus} label="Add a venue" onPress={() => navigation.navigate('NewVenue')} />
    );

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
