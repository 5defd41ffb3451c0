import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import User from 'lucide-react-native/icons/user';
import ErrorBoundary from '../components/ErrorBoundary';
import { useCity } from '../context/CityContext';
import { useSession } from '../context/SessionContext';
import BusinessScreen from '../screens/BusinessScreen';
import ExploreScreen from '../screens/ExploreScreen';
import FeedScreen from '../screens/FeedScreen';
import FirstRunScreen from '../screens/FirstRunScreen';
import MapScreen from '../screens/MapScreen';
import ProfileScreen from '../screens/ProfileScreen';
import TicketsScreen from '../screens/TicketsScreen';
import { motion } from '../styles';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export const TABS = [
    { name: 'Feed', path: 'app/feed', getComponent: () => FeedScreen, icon: Sparkles },
    { name: 'Explore', path: 'app/explore', getComponent: () => ExploreScreen, icon: Search },
    { name: 'Map', path: 'app/map', getComponent: () => MapScreen, icon: MapIcon },
    { name: 'Tickets', path: 'app/tickets', getComponent: () => TicketsScreen, icon: Ticket },
    { name: 'Profile', path: 'app/profile', getComponent: () => ProfileScreen, icon: User },
    { name: 'Business', path: 'app/business', getComponent: () => BusinessScreen, icon: Store },
];

const OPTIONS = {
    headerShown: false,
    animation: 'fade',
    transitionSpec: { animation: 'timing', config: { duration: motion.tabMs } },
};

export default function Tabs() {
    const { city } = useCity();
    const { user } = useSession();
    // Asked here rather than at the root, so that a shared link opens at once for a newcomer.
    if (!city) return <FirstRunScreen />;

    return (
        <Tab.Navigator
            screenOptions={OPTIONS}
            screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
            tabBar={(props) => <TabBar {...props} hidden={user?.venues?.length > 0 ? null : 'Business'} />}
        >
            {TABS.map(({ name, getComponent, icon }) => (
                <Tab.Screen key={name} name={name} getComponent={getComponent} options={{ tabBarIcon: icon }} />
            ))}
        </Tab.Navigator>
    );
}
