import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import PlanRow from '../components/social/PlanRow';
import { usePlans } from '../hooks/usePlans';

export default function PlansScreen({ route }) {
    const userId = route.params?.userId;
    const query = usePlans(userId);
    const heading = userId
        ? { title: 'Plans', subtitle: query.items[0]?.person.displayName }
        : { title: "Friends' plans" };

    return (
        <Screen {...heading} scroll={false}>
            <PagedList
                query={query}
                empty={
                    <EmptyState icon={CalendarDays} title="No plans to show" message="Upcoming plans appear here." />
                }
                renderItem={({ item }) => <PlanRow plan={item} named={!userId} />}
            />
        </Screen>
    );
}
