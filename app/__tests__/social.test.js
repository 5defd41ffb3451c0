import { screen, waitFor } from '@testing-library/react-native';
import { closeApp, fill, openApp, press, setOnline } from '../testing/phone';
import { guest, signIn, signUp } from '../testing/server';

const findPlace = async (name) => (await guest.get(`/venues?city=madrid&q=${encodeURIComponent(name)}`)).items[0];

test("a place's reviews filter from the histogram", async () => {
    const { id } = await findPlace('Casa Almez');
    await openApp({ route: 'Reviews', params: { venueId: id } });
    await press('2 stars, 1 review');

    await screen.findByText(/^Twenty-five minutes standing/);
    await screen.findByText('Reply from Casa Almez');
    expect(screen.getAllByText('Verified visit')).toHaveLength(1);
});

test('a review that could not be sent is still there after a restart', async () => {
    const { id } = await findPlace('Salón Bolero');
    const form = { route: 'WriteReview', params: { venueId: id } };
    await openApp({ as: await signUp('Eva'), ...form });
    await press('4 stars', 'radio');
    await fill({ 'Your review': 'We danced until the lights came on.' });
    await setOnline(false);
    await press('Post review');
    await screen.findByText(/You're offline/);
    await closeApp();

    await setOnline(true);
    await openApp(form);
    await screen.findByDisplayValue('We danced until the lights came on.');
    await press('Post review');
    await screen.findByText('Review posted');
    const { items } = await guest.get(`/venues/${id}/reviews`);
    expect(items[0]).toMatchObject({ stars: 4, author: { displayName: 'Eva' } });
});

test('a heart that could not be saved goes back', async () => {
    await openApp({ as: await signIn('member'), route: 'Saved' });
    const heart = { name: 'Save Sal de Levante', selected: true };
    await screen.findByRole('button', heart);
    await setOnline(false);
    await press(heart.name);

    await screen.findByText(/Connect and try again/);
    await waitFor(() => expect(screen.getByRole('button', heart)).toBeTruthy());
});
