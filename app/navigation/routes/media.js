import VenueMediaScreen from '../../screens/VenueMediaScreen';

export default [{ name: 'VenueMedia', component: VenueMediaScreen, path: 'app/business/:venueId/media' }];
