import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { openApp, press } from '../testing/phone';
import { signIn } from '../testing/server';

jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: async () => ({ granted: false }),
    launchImageLibraryAsync: jest.fn(),
}));

async function openGallery() {
    const owner = await signIn('owner');
    const [{ id: venueId }] = (await owner.get('/me')).venues;
    await openApp({ as: owner, route: 'VenueMedia', params: { venueId } });
    return () => owner.get(`/venues/${venueId}`);
}

test('a denied camera offers Settings', async () => {
    await openGallery();
    await press('Take photo');
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
});

test('a long video is refused with the limit before it is sent', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ type: 'video', uri: 'file:///a.mov', duration: 75_000 }] });
    await openGallery();
    await press('Add photos or videos');
    await screen.findByText('Videos can be up to 60 seconds and 100 MB.');
});

test('the owner picks another cover', async () => {
    const readPlace = await openGallery();
    const { media } = await readPlace();
    await press('Make cover: photo 3');
    await waitFor(async () => expect((await readPlace()).cover).toEqual(media[2]));
});
