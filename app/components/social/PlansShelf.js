import { useNavigation } from '@react-navigation/native';
import { usePlans } from '../../hooks/usePlans';
import PlanRow from './PlanRow';
import Shelf from './Shelf';

/** One person's next plans or, with no `userId`, those of the viewer's friends. */
export default function PlansShelf({ userId, ...shelf }) {
    const navigation = useNavigation();
    return (
        <Shelf
            query={usePlans(userId)}
            renderRow={(plan) => <PlanRow plan={plan} named={!userId} />}
            onSeeAll={() => (userId ? navigation.push('Plans', { userId }) : navigation.push('FriendsPlans'))}
            {...shelf}
        />
    );
}
