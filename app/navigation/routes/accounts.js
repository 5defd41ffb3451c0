import CityScreen from '../../screens/CityScreen';
import SignInScreen from '../../screens/SignInScreen';

export default [
    { name: 'City', component: CityScreen, path: 'app/city' },
    { name: 'SignIn', component: SignInScreen, path: 'app/sign-in' },
];
