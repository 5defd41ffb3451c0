import { DAY_MS } from '@city-plans/rules/constants.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { queryClient } from '../services/queryClient';
import { accountKey } from '../services/storage';
import { closeApp, fill, openApp, press, setOnline } from '../testing/phone';
import { guest, PASSWORD, signIn, signUp } from '../testing/server';

const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

async function signInWith(email) {
    await fill({ Email: email, Password: PASSWORD });
    await press('Sign in');
}

describe('a guest action', () => {
    async function startReport() {
        const { items } = await guest.get('/venues?city=madrid&limit=1');
        await openApp({ route: 'Place', params: { id: items[0].id } });
        await press('Report this place');
        await screen.findByText('Create your account');
        return items[0].id;
    }

    test('resumes after signing up by phone', async () => {
        const placeId = await startReport();
        await press('Use phone instead');
        await fill({ Name: 'Eva Luna', 'Phone number': '+34 612 345 678' });
        await press('Send code');
        await fill({ Code: '000000' });
        await press('Continue');

        await press('Spam');
        await press('Send report');
        await screen.findByText('Thank you. We will look into it.');
        const { items } = await (await signIn('operator')).get('/reports?limit=100');
        expect(items.filter((report) => report.targetId === placeId && report.reason === 'spam')).toHaveLength(1);
    });

    test('is dropped when sign-up is closed', async () => {
        await startReport();
        await press('Back');
        await gone('Create your account');
        expect(screen.queryByText('What is wrong?')).toBeNull();
    });
});

test('a write that meets a 401 opens sign-in, and finishes afterwards', async () => {
    const ana = await signUp('Ana Ruiz');
    await openApp({ as: ana, route: 'EditProfile' });
    await fill({ Bio: 'Out most nights' });
    await ana.post('/auth/signout');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await screen.findByText('Welcome back');
    expect(await getItemAsync('sessionToken')).toBeNull();
    await signInWith(ana.user.email);
    await waitFor(async () => expect((await guest.get(`/users/${ana.user.id}`)).bio).toBe('Out most nights'));
});

test('a write made offline says so, keeps the text and is never sent later', async () => {
    const ana = await signUp('Ana Ruiz');
    await openApp({ as: ana, route: 'EditProfile' });
    await fill({ Bio: 'Typed in the metro' });
    await setOnline(false);
    await press('Save');
    await screen.findByText(/^You're offline/);
    await setOnline(true);

    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Typed in the metro');
    expect((await ana.get('/me')).bio).toBe('');
});

test("the server's refusal of a field shows beside it", async () => {
    const [ana, ben] = [await signUp('Ana Ruiz'), await signUp('Ben Costa')];
    await openApp({ as: ana, route: 'EditProfile' });
    await fill({ Handle: ben.user.handle.toUpperCase() });
    await press('Save');
    await screen.findByText('Someone has that handle already.');
});

describe('what is stored for a person', () => {
    const KEY = ['tickets', 'kept for the test'];
    const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

    async function openWithTicket() {
        const ana = await signUp('Ana Ruiz');
        await openApp({ as: ana, tab: 'Profile' });
        await screen.findByText('Ana Ruiz');
        await queryClient.fetchQuery({ queryKey: KEY, queryFn: () => 'QR of Ana', meta: { persist: true } });
        return ana;
    }

    test('opens offline a month later', async () => {
        await openWithTicket();
        await closeApp();
        const key = accountKey('queries');
        const monthAgo = `$1:${Date.now() - 30 * DAY_MS}`;
        await AsyncStorage.setItem(
            key,
            (await AsyncStorage.getItem(key)).replace(/("timestamp"|At"):\d{13}/g, monthAgo),
        );
        await setOnline(false);
        for (let starts = 0; starts < 2; starts++) {
            await openApp({ tab: 'Profile' });
            await screen.findByText('Ana Ruiz');
            expect(queryClient.getQueryData(KEY)).toBe('QR of Ana');
            await closeApp();
        }
    });

    test('outlasts an expired session, until somebody else signs in', async () => {
        const ana = await openWithTicket();
        await ana.post('/auth/signout');
        await screen.findByText('Welcome back');
        expect(queryClient.getQueryData(KEY)).toBe('QR of Ana');

        await signInWith((await signUp('Ben Costa')).user.email);
        await screen.findByText('Ben Costa');
        await closeApp();
        expect(await stored()).not.toMatch(/QR of Ana|Ana Ruiz/);
    });

    test('leaves the phone on signing out', async () => {
        const ana = await openWithTicket();
        await press(/^Sign out/);
        fireEvent.press((await screen.findAllByRole('button', { name: 'Sign out' })).at(-1));
        await screen.findByText('Make it yours');
        await closeApp();

        expect(await stored()).not.toMatch(/QR of Ana|Ana Ruiz/);
        await expect(ana.get('/me')).rejects.toThrow('401');
    });
});
