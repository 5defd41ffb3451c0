import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { closeApp, fill, openApp, press } from '../testing/phone';
import { signIn, signUp } from '../testing/server';

test('a newcomer who refuses location is offered Settings, and picks a city that is remembered', async () => {
    await openApp({ city: null });
    await press('Use my location');
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    await fill({ 'Search cities': 'MÁDR' });
    await press(/^Madrid/);
    await screen.findByRole('tab', { name: 'Feed' });

    await closeApp();
    await openApp({ city: null });
    await screen.findByRole('tab', { name: 'Feed' });
});

test('allowing location opens the nearest city', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
    Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 41.39, longitude: 2.17 } });
    await openApp({ city: null });
    await press('Use my location');
    await screen.findByLabelText('Barcelona, change city');
});

test('only someone with a venue has the Business tab', async () => {
    await openApp({ as: await signUp(), tab: 'Profile' });
    await screen.findByRole('tab', { name: 'Profile' });
    expect(screen.queryByRole('tab', { name: 'Business' })).toBeNull();

    await closeApp();
    await openApp({ as: await signIn('owner'), tab: 'Profile' });
    await screen.findByRole('tab', { name: 'Business' });
});
