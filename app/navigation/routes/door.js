import ScannerScreen from '../../screens/ScannerScreen';
import StaffScreen from '../../screens/StaffScreen';

export default [
    { name: 'Scanner', component: ScannerScreen, path: 'app/venue/:venueId/scanner' },
    { name: 'Staff', component: StaffScreen, path: 'app/venue/:venueId/staff' },
];
