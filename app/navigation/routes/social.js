import BlockedScreen from '../../screens/BlockedScreen';
import FindPeopleScreen from '../../screens/FindPeopleScreen';
import FollowsScreen from '../../screens/FollowsScreen';
import GoingScreen from '../../screens/GoingScreen';
import PlansScreen from '../../screens/PlansScreen';
import SavedScreen from '../../screens/SavedScreen';
import UserScreen from '../../screens/UserScreen';

export default [
    { name: 'User', getComponent: () => UserScreen, path: 'app/user/:id' },
    { name: 'Plans', getComponent: () => PlansScreen, path: 'app/user/:userId/plans' },
    { name: 'FriendsPlans', getComponent: () => PlansScreen, path: 'app/plans' },
    { name: 'Follows', getComponent: () => FollowsScreen, path: 'app/follows' },
    { name: 'FindPeople', getComponent: () => FindPeopleScreen, path: 'app/people' },
    { name: 'Blocked', getComponent: () => BlockedScreen, path: 'app/blocked' },
    { name: 'Saved', getComponent: () => SavedScreen, path: 'app/saved' },
    { name: 'Going', getComponent: () => GoingScreen, path: 'app/going/:targetId' },
];
