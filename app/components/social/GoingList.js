import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useWhoIsGoing } from '../../hooks/usePlans';
import QueryState from '../QueryState';
import SectionHeading from '../SectionHeading';
import GoerRow from './GoerRow';
import OthersGoing from './OthersGoing';

const PEOPLE_SHOWN = 3;

/** It takes no room until somebody is going. */
export default function GoingList({ targetId }) {
    const navigation = useNavigation();
    const query = useWhoIsGoing(targetId);
    if (query.isLoadingError && query.error.status !== 404) return <QueryState query={query} compact />;
    const { count = 0, othersCount } = query.data?.pages[0] ?? {};
    if (count === 0) return null;

    return (
        <View>
            <SectionHeading
                title="Who's going"
                action={query.items.length > PEOPLE_SHOWN && `See all ${count}`}
                onAction={() => navigation.push('Going', { targetId })}
            />
            {query.items.slice(0, PEOPLE_SHOWN).map((person) => (
                <GoerRow key={person.id} person={person} />
            ))}
            <OthersGoing count={othersCount} />
        </View>
    );
}
