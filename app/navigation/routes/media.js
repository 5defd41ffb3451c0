import VenueMediaScreen from '../../screens/VenueMediaScreen';

export default [{ name: 'VenueMedia', getComponent: () => VenueMediaScreen, path: 'app/business/:venueId/media' }];
