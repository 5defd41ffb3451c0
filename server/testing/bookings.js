/** The day after the test server's Monday. */
export const TOMORROW = '2027-01-12';

export const table = (name, minSeats, maxSeats) => ({ name, minSeats, maxSeats });

/** A new owner's venue, with `booking` as its settings, and the calls that reservation tests keep making. */
export async function openRestaurant(server, booking, details) {
    const owner = await server.signUp('Carmen Vidal');
    const venue = await server.openVenue(owner, details);
    const path = `/venues/${venue.id}`;
    const configure = (settings) => owner.put(`${path}/booking`, settings);
    if (booking) await configure(booking);
    const slots = (query, viewer = server.guest) => viewer.get(`${path}/slots`, { date: TOMORROW, ...query });
    return {
        owner,
        venue,
        path,
        configure,
        slots,
        freeTimes: async (query) => (await slots(query)).items.filter((slot) => slot.available).map(({ time }) => time),
        dayBook: (date = TOMORROW) => owner.get(`${path}/reservations`, { date }),
        reserve: (diner, wanted, headers) =>
            diner.post(
                '/reservations',
                { venueId: venue.id, date: TOMORROW, time: '21:00', partySize: 2, ...wanted },
                headers,
            ),
    };
}

/** The titles in someone's inbox, oldest first. */
export const noticeTitles = async (person) => (await person.get('/notices')).items.map(({ title }) => title).reverse();
