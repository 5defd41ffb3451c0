import Users from 'lucide-react-native/icons/users';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import GoerRow from '../components/social/GoerRow';
import OthersGoing from '../components/social/OthersGoing';
import { useWhoIsGoing } from '../hooks/usePlans';

// It closes the list as a row of its own.
const OTHERS = { id: 'others' };

export default function GoingScreen({ route }) {
    const query = useWhoIsGoing(route.params.targetId);
    const othersCount = query.data?.pages[0].othersCount;

    return (
        <Screen title="Who's going" scroll={false}>
            <PagedList
                query={query}
                items={othersCount > 0 && !query.hasNextPage ? [...query.items, OTHERS] : query.items}
                empty={<EmptyState icon={Users} title="Nobody yet" message="Go back and be the first." />}
                renderItem={({ item }) =>
                    item === OTHERS ? <OthersGoing count={othersCount} /> : <GoerRow person={item} />
                }
            />
        </Screen>
    );
}
