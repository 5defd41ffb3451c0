import EditHoursScreen from '../../screens/EditHoursScreen';
import EditVenueScreen from '../../screens/EditVenueScreen';
import NewVenueScreen from '../../screens/NewVenueScreen';
import PlaceScreen from '../../screens/PlaceScreen';
import VenuePinScreen from '../../screens/VenuePinScreen';

export default [
    { name: 'Place', component: PlaceScreen, path: 'app/place/:id' },
    { name: 'NewVenue', component: NewVenueScreen, path: 'app/new-venue' },
    { name: 'VenuePin', component: VenuePinScreen, path: 'app/venue/:venueId/pin' },
    { name: 'EditVenue', component: EditVenueScreen, path: 'app/venue/:venueId/details' },
    { name: 'EditHours', component: EditHoursScreen, path: 'app/venue/:venueId/hours' },
];
