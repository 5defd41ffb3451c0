import { screen } from '@testing-library/react-native';
import { closeApp, fill, openApp, press, setOnline } from '../testing/phone';
import { guest } from '../testing/server';

test('the feed shows its best card, and still does after a start with no signal', async () => {
    const [best] = (await guest.get('/feed?city=madrid')).items;
    await openApp();
    await screen.findByText(best.name);

    await closeApp();
    await setOnline(false);
    await openApp();
    await screen.findByText(best.name);
    await setOnline(true);
});

test('Explore says why a place matched, and offers a reset when none does', async () => {
    await openApp({ tab: 'Explore' });
    await fill({ 'Search places': 'croquetas' });
    await screen.findAllByText(/^On the menu: Croquetas/);

    await press('Outdoors');
    await screen.findByText('No places match');
    await press('Reset filters');
    expect(screen.getByLabelText('Search places')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'All', selected: true })).toBeOnTheScreen();
});
