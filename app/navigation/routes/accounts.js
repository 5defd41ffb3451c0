import CityScreen from '../../screens/CityScreen';
import DeleteAccountScreen from '../../screens/DeleteAccountScreen';
import EditProfileScreen from '../../screens/EditProfileScreen';
import NoticesScreen from '../../screens/NoticesScreen';
import SignInScreen from '../../screens/SignInScreen';
import { COVER_OPTIONS } from '../options';

export default [
    { name: 'City', component: CityScreen, path: 'app/city' },
    { name: 'SignIn', component: SignInScreen, path: 'app/sign-in', options: COVER_OPTIONS },
    { name: 'EditProfile', component: EditProfileScreen, path: 'app/edit-profile' },
    { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'app/delete-account' },
    { name: 'Notices', component: NoticesScreen, path: 'app/notices' },
];
