import EditHoursScreen from '../../screens/EditHoursScreen';
import EditVenueScreen from '../../screens/EditVenueScreen';
import NewVenueScreen from '../../screens/NewVenueScreen';
import PlaceScreen from '../../screens/PlaceScreen';
import VenuePinScreen from '../../screens/VenuePinScreen';

export default [
    { name: 'Place', getComponent: () => PlaceScreen, path: 'app/place/:id' },
    { name: 'NewVenue', getComponent: () => NewVenueScreen, path: 'app/new-venue' },
    { name: 'VenuePin', getComponent: () => VenuePinScreen, path: 'app/venue/:venueId/pin' },
    { name: 'EditVenue', getComponent: () => EditVenueScreen, path: 'app/venue/:venueId/details' },
    { name: 'EditHours', getComponent: () => EditHoursScreen, path: 'app/venue/:venueId/hours' },
];
