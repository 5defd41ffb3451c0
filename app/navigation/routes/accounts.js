import CityScreen from '../../screens/CityScreen';
import DeleteAccountScreen from '../../screens/DeleteAccountScreen';
import EditProfileScreen from '../../screens/EditProfileScreen';
import NoticesScreen from '../../screens/NoticesScreen';
import SignInScreen from '../../screens/SignInScreen';
import { COVER_OPTIONS } from '../options';

export default [
    { name: 'City', getComponent: () => CityScreen, path: 'app/city' },
    { name: 'SignIn', getComponent: () => SignInScreen, path: 'app/sign-in', options: COVER_OPTIONS },
    { name: 'EditProfile', getComponent: () => EditProfileScreen, path: 'app/edit-profile' },
    { name: 'DeleteAccount', getComponent: () => DeleteAccountScreen, path: 'app/delete-account' },
    { name: 'Notices', getComponent: () => NoticesScreen, path: 'app/notices' },
];
