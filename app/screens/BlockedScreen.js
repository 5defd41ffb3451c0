import Ban from 'lucide-react-native/icons/ban';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import PersonRow from '../components/social/PersonRow';
import RelationButton from '../components/social/RelationButton';
import { useBlocked } from '../hooks/usePeople';

const renderItem = ({ item }) => (
    <PersonRow key={item.id} person={item} right={<RelationButton person={item} change="unblock" title="Unblock" />} />
);

export default function BlockedScreen() {
    const empty = (
        <EmptyState icon={Ban} title="Nobody is blocked" message="You can block someone from their profile." />
    );
    return (
        <Screen title="Blocked people" scroll={false}>
            <PagedList query={useBlocked()} empty={empty} renderItem={renderItem} />
        </Screen>
    );
}
