import { screen } from '@testing-library/react-native';
import { closeApp, fill, openApp, press, setOnline } from '../testing/phone';
import { signIn, signUp } from '../testing/server';

async function typeCode(code) {
    await fill({ 'Ticket code': code });
    await press('Check code');
}

test('a listed ticket is valid with no signal, and already used after a restart', async () => {
    const [door, ana] = [await signIn('door'), await signUp('Ana')];
    const venueId = (await door.get('/me')).venues[0].id;
    const [event] = (await door.get(`/venues/${venueId}/door-events`)).items;
    const type = (await ana.get(`/posts/${event.id}`)).ticketTypes.find(({ remaining }) => remaining >= 2);
    const hold = await ana.post('/tickets/checkout', { ticketTypeId: type.id, qty: 2 });
    const { qrToken } = await ana.post('/payments/intent', { ticketId: hold.id });

    await openApp({ as: door, route: 'Scanner', params: { venueId } });
    await screen.findByText(/ inside$/);
    await setOnline(false);
    await typeCode(qrToken);
    expect(await screen.findByText('Valid · admit 2')).toBeOnTheScreen();

    await closeApp();
    await openApp({ route: 'Scanner', params: { venueId } });
    await typeCode(qrToken);
    expect(await screen.findByText(/^Already used at \d\d:\d\d$/)).toBeOnTheScreen();
});
