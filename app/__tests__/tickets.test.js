import { screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { setToken } from '../services/token';
import { closeApp, openApp, press, setOnline } from '../testing/phone';
import { signIn, signUp } from '../testing/server';

jest.mock('expo-brightness', () => ({
    getBrightnessAsync: jest.fn(async () => 0.3),
    setBrightnessAsync: jest.fn(async () => {}),
    restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));

async function publishEvent(priceMinor) {
    const owner = await signIn('owner');
    const [venue] = (await owner.get('/me')).venues;
    return owner.post('/posts', {
        venueId: venue.id,
        kind: 'event',
        title: 'Midsummer Dance',
        startsAt: new Date(Date.now() + 40 * 24 * 3600_000).toISOString(),
        ticketTypes: [{ name: 'Entry', priceMinor, capacity: 5 }],
    });
}

test('a ticket opens after a cold start with no signal and no session, at full brightness until it closes', async () => {
    const { id } = await publishEvent(1500);
    await openApp({ as: await signUp('Ana'), route: 'Post', params: { id } });
    await press('Buy tickets');
    await press('Increase Quantity');
    await press('Pay €30.00');
    await screen.findByLabelText('Ticket QR code');
    await setOnline(false);
    await closeApp();

    await setToken(null);
    await openApp({ tab: 'Tickets' });
    jest.clearAllMocks();
    await press(/Midsummer Dance/);
    await screen.findByLabelText('Ticket QR code');
    await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1));
    await press('Back');
    await waitFor(() => {
        if (Platform.OS === 'ios') expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
        else expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
    });
});

test("the stand-in's decline shows on checkout, with the hold still counting down", async () => {
    const { id } = await publishEvent(1);
    await openApp({ as: await signUp('Ben'), route: 'Checkout', params: { postId: id } });
    await press('Pay €0.01');
    await screen.findByText('The test card was declined.');
    expect(screen.getByText(/Held for you for/)).toBeTruthy();
});
