import { screen } from '@testing-library/react-native';
import { fill, openApp, press, setOnline } from '../testing/phone';
import { guest, signIn, signUp } from '../testing/server';

test('an owner adds a venue, copies one day to the whole week, and goes live', async () => {
    const olga = await signUp('Olga');
    await openApp({ as: olga, route: 'NewVenue' });
    await fill({ 'Venue name': 'Café Sur', Address: 'Calle Mayor 1' });
    await press('Cafe');
    await press(/^Monday/);
    await press('24 hours');
    await press('Every day');
    await press('Done');
    await screen.findAllByText('Open 24 hours');
    await press('Continue to the map');
    await press('Confirm pin and go live');
    await press('Yes, go live');
    await screen.findByText('Live');

    const [{ id }] = (await olga.get('/me')).venues;
    const place = await guest.get(`/venues/${id}`);
    expect([place.status, place.openState.status, place.hours.sun]).toEqual(['live', 'open', [['00:00', '00:00']]]);
});

test('a place opens from its cached card with no connection', async () => {
    await openApp({ tab: 'Explore' });
    await fill({ 'Search places': 'casa almez' });
    await screen.findByText('Casa Almez');
    await setOnline(false);
    await press(/Casa Almez/);

    await screen.findByRole('heading', { name: 'Casa Almez' });
    await screen.findByText("You're offline");
    await setOnline(true);
    await screen.findByText('Wheelchair accessible');
});

test('door staff get the scanner and nothing else', async () => {
    const [owner, dora] = [await signIn('owner'), await signUp('Dora')];
    const invitation = await owner.post(`/venues/${owner.user.venues[0].id}/staff`, { handle: dora.user.handle });
    await dora.post(`/staff/${invitation.id}/accept`);
    await openApp({ as: dora });
    await press('Business', 'tab');
    await screen.findByRole('button', { name: 'Scan tickets' });
    expect(screen.queryByText('Opening hours')).toBeNull();
});
