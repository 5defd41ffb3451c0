import { openTab } from '../support/actions.js';

/** The demo's people and records that the samples point at. */
export async function findRecords(server) {
    const [member, owner, operator] = await Promise.all(['member', 'owner', 'operator'].map(server.signIn));
    // Or a banner of unread notices would come and go over every screen.
    await Promise.all([member, owner].map((person) => person.post('/notices/read')));
    const { venues } = await owner.get('/me');
    const first = async (person, path) => (await person.get(path)).items[0];
    const venueId = venues.find(({ name }) => name === 'Casa Almez').id;
    const ticket = await first(member, '/tickets');
    const menu = await first(owner, `/venues/${venueId}/menus`);
    return {
        people: { member, owner, operator },
        ids: {
            venueId,
            clubId: venues.find(({ name }) => name === 'Sala Lechuza').id,
            postId: ticket.postId,
            ticketId: ticket.id,
            bookingId: (await first(member, '/reservations')).id,
            menuId: menu.id,
            itemId: menu.sections[0].items[0].id,
            userId: member.id,
        },
    };
}

const tab = (name) => (page) => openTab(page, name);

/** The screens that only a venue's own people can use. */
export const OWNERS_SAMPLES = {
    VenuePin: { as: 'owner', params: { venueId: 'venueId' } },
    EditVenue: { as: 'owner', params: { venueId: 'venueId' } },
    EditHours: { as: 'owner', params: { venueId: 'venueId' }, views: [[/^Tuesday/], ['Add a special day']] },
    VenueMedia: { as: 'owner', params: { venueId: 'venueId' } },
    EditMenus: { as: 'owner', params: { venueId: 'venueId' }, views: [[/^Write a new menu/]] },
    ImportMenu: { as: 'owner', params: { venueId: 'venueId' } },
    EditMenu: { as: 'owner', params: { venueId: 'venueId', menuId: 'menuId' } },
    EditMenuItem: { as: 'owner', params: { venueId: 'venueId', menuId: 'menuId', itemId: 'itemId' } },
    DayBook: { as: 'owner', params: { venueId: 'venueId' }, views: [['Add a booking']] },
    BookingSettings: { as: 'owner', params: { venueId: 'venueId' }, views: [['Add tables']] },
    VenuePosts: { as: 'owner', params: { venueId: 'venueId' } },
    NewPost: { as: 'owner', params: { venueId: 'clubId', kind: 'event' } },
    ManagePost: { as: 'owner', params: { id: 'postId' } },
    EditPost: { as: 'owner', params: { id: 'postId' } },
    Metrics: { as: 'owner', params: { postId: 'postId' } },
    Staff: { as: 'owner', params: { venueId: 'clubId' } },
    Scanner: { as: 'owner', params: { venueId: 'clubId' } },
};

/**
 * For each route: who opens it (`as`, or a guest), with which `params`. Each of its `views` is a sheet, a dialog or
 * another part of the screen, and the presses that lead there.
 */
export const SAMPLES = {
    Feed: { as: 'member' },
    Explore: { views: [['Sort and filter'], ['Find a table'], ['Any area'], ['Events']] },
    Map: {},
    Tickets: { as: 'member', views: [[tab('Past')]] },
    Profile: { as: 'member' },
    Business: { as: 'owner', views: [['Decline']] },

    NotFound: { link: '/app/no/such/screen' },
    City: {},
    SignIn: { views: [[tab('Sign in')]] },
    EditProfile: { as: 'member' },
    DeleteAccount: { as: 'member' },
    Notices: { as: 'owner' },
    User: { as: 'owner', params: { id: 'userId' } },
    Plans: { as: 'member', params: { userId: 'userId' } },
    FriendsPlans: { as: 'member' },
    Follows: { as: 'member' },
    FindPeople: { as: 'member' },
    Blocked: { as: 'member' },
    Saved: { as: 'member' },
    Going: { as: 'member', params: { targetId: 'postId' } },
    Report: { as: 'member', params: { targetType: 'venue', targetId: 'venueId' } },
    Operator: { as: 'operator', views: [[tab(/^Claims/)], [tab(/^Venues/)]] },

    Place: {
        as: 'member',
        params: { id: 'venueId' },
        views: [[/^Open photo 1/], ['Directions'], [/^(I'm going|Going)/], [tab('Community'), 'Write a comment']],
    },
    Menu: { params: { venueId: 'venueId' }, views: [['Allergens']] },
    Reviews: { params: { venueId: 'venueId' } },
    WriteReview: { as: 'member', params: { venueId: 'venueId' } },
    Reserve: { as: 'member', params: { venueId: 'venueId' } },
    Booking: { as: 'member', params: { id: 'bookingId' }, views: [['Change'], [/^Cancel/]] },
    Post: { params: { id: 'postId' } },
    Checkout: { as: 'member', params: { postId: 'postId' } },
    Ticket: { as: 'member', params: { id: 'ticketId' } },

    NewVenue: { as: 'member' },
    VenueReviews: { as: 'owner', params: { venueId: 'venueId' }, views: [['Reply']] },
    ...OWNERS_SAMPLES,
};

/** A sample's params, with each that names one of `ids` replaced by its id. */
export const paramsOf = ({ params = {} }, ids) =>
    Object.fromEntries(Object.entries(params).map(([name, value]) => [name, ids[value] ?? value]));
