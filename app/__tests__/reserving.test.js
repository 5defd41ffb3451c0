import { addDays, WEEKDAYS } from '@city-plans/rules/hours/wallClock.js';
import { screen } from '@testing-library/react-native';
import { closeApp, fill, openApp, press, setOnline } from '../testing/phone';
import { guest, signUp } from '../testing/server';

const PIN = { lat: 40.4381, lng: -3.6992 };

async function openDiner(settings) {
    const owner = await signUp('Carmen');
    const hours = Object.fromEntries(WEEKDAYS.map((day) => [day, ['00:00', '00:00']]));
    const details = { name: 'Never Closed', category: 'restaurant', city: 'madrid', address: 'Calle Mayor 1' };
    const { id: venueId } = await owner.post('/venues', { ...details, ...PIN, hours });
    await owner.post(`/venues/${venueId}/confirm-pin`, PIN);
    await owner.put(`/venues/${venueId}/booking`, settings);
    const { items, today } = await guest.get(`/venues/${venueId}/slots`);
    return { owner, venueId, soonest: items[0], date: addDays(today, 2), ana: await signUp('Ana Ruiz') };
}

test('a time from a table search is one tap from a booking, which then opens with no signal', async () => {
    const { ana, venueId, date } = await openDiner({ instant: true });
    await openApp({ as: ana, route: 'Reserve', params: { venueId, date, time: '21:00', partySize: 4 } });
    await screen.findByText('Confirmed instantly. Cancel until 20:00.');
    await fill({ 'Note for the venue': 'High chair' });
    await press(/^Reserve for 4/);
    await screen.findByText('Your booking');
    const { items } = await ana.get('/reservations');
    expect(items).toMatchObject([{ date, time: '21:00', partySize: 4, note: 'High chair', status: 'confirmed' }]);

    await closeApp();
    await setOnline(false);
    await openApp({ route: 'Booking', params: { id: items[0].id } });
    await screen.findByText('High chair');
});

test('inside the last hour, the booking explains why cancelling is closed', async () => {
    const { ana, venueId, soonest } = await openDiner({ instant: true });
    const { id } = await ana.post('/reservations', { venueId, date: soonest.date, time: soonest.time, partySize: 2 });
    await openApp({ as: ana, route: 'Booking', params: { id } });
    await screen.findByText(/close an hour before the start/);
    expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
});

test('an owner declines a request from the day book, with a reason', async () => {
    const { ana, owner, venueId, date } = await openDiner({});
    const { id } = await ana.post('/reservations', { venueId, date, time: '21:00', partySize: 2 });
    await openApp({ as: owner, route: 'DayBook', params: { venueId, date } });
    await press('Decline');
    await fill({ 'Reason (optional)': 'Private party' });
    await press('Decline request');
    await screen.findByText('Declined');
    expect(await ana.get(`/reservations/${id}`)).toMatchObject({ status: 'declined', reason: 'Private party' });
});
