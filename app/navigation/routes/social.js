import BlockedScreen from '../../screens/BlockedScreen';
import FindPeopleScreen from '../../screens/FindPeopleScreen';
import FollowsScreen from '../../screens/FollowsScreen';
import GoingScreen from '../../screens/GoingScreen';
import PlansScreen from '../../screens/PlansScreen';
import SavedScreen from '../../screens/SavedScreen';
import UserScreen from '../../screens/UserScreen';

export default [
    { name: 'User', component: UserScreen, path: 'app/user/:id' },
    { name: 'Plans', component: PlansScreen, path: 'app/user/:userId/plans' },
    { name: 'FriendsPlans', component: PlansScreen, path: 'app/plans' },
    { name: 'Follows', component: FollowsScreen, path: 'app/follows' },
    { name: 'FindPeople', component: FindPeopleScreen, path: 'app/people' },
    { name: 'Blocked', component: BlockedScreen, path: 'app/blocked' },
    { name: 'Saved', component: SavedScreen, path: 'app/saved' },
    { name: 'Going', component: GoingScreen, path: 'app/going/:targetId' },
];
