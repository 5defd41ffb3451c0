import PlaceScreen from '../../screens/PlaceScreen';

export default [{ name: 'Place', component: PlaceScreen, path: 'app/place/:id' }];
