import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDoorSync } from '../hooks/useDoorSync';
import { useNoticeBanners } from '../hooks/useNotices';
import { useRealtime } from '../hooks/useRealtime';
import { navigationRef } from '../services/navigation';
import { colors } from '../styles';
import { linking } from './linking';
import { SCREEN_OPTIONS } from './options';
import { ROUTES } from './routes';
import ScreenLayers from './ScreenLayers';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground, primary: colors.link } };
const DOCUMENT_TITLE = { formatter: () => 'City Plans' };

const withLayers = ({ route, children }) => <ScreenLayers canGoBack={route.name !== 'Tabs'}>{children}</ScreenLayers>;

/** Apart from the navigator, so that a notice does not redraw it. */
function LiveUpdates() {
    useRealtime();
    useNoticeBanners();
    useDoorSync();
    return null;
}

export default function RootNavigator({ initialState }) {
    return (
        <NavigationContainer
            ref={navigationRef}
            theme={THEME}
            linking={linking}
            initialState={initialState}
            documentTitle={DOCUMENT_TITLE}
        >
            <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={withLayers}>
                <Stack.Screen name="Tabs" component={Tabs} />
                {ROUTES.map(({ name, getComponent, options }) => (
                    <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
                ))}
            </Stack.Navigator>
            <LiveUpdates />
        </NavigationContainer>
    );
}
