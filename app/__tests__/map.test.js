import { findCity } from '@city-plans/rules/cities/index.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { openApp, press } from '../testing/phone';
import { guest } from '../testing/server';

// A build with a Google Maps key. The browser tests cover the plain map.
jest.mock('../components/map/MapCanvas', () => require('../components/map/GoogleMap'));

const findAlmez = async () => (await guest.get('/venues?city=madrid&q=almez')).items[0];

async function openMap() {
    await openApp({ tab: 'Map' });
    fireEvent(await screen.findByTestId('map-frame'), 'layout', {
        nativeEvent: { layout: { width: 390, height: 600 } },
    });
    return screen.findByTestId('map');
}

test("with location denied, Google's map opens on the chosen city and offers Settings", async () => {
    const { lat, lng } = findCity('madrid');
    const map = await openMap();
    expect(map.props).toMatchObject({ provider: 'google', initialRegion: { latitude: lat, longitude: lng } });

    await press('Locate me');
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
});

test('moving the map loads its pins, and a pin leads to directions in the maps app', async () => {
    const { lat, lng } = await findAlmez();
    fireEvent(await openMap(), 'regionChangeComplete', { latitude: lat, longitude: lng, longitudeDelta: 0.002 });
    fireEvent.press(await screen.findByLabelText('Casa Almez, Restaurant'));
    fireEvent.press(await screen.findByText('Casa Almez'));
    await press('Directions');
    await press('Open in maps app');

    const link = { ios: `maps://?daddr=${lat},${lng}`, android: `geo:${lat},${lng}?q=${lat},${lng}(Casa%20Almez)` };
    expect(openURL).toHaveBeenCalledWith(link[Platform.OS]);
});
