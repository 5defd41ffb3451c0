import ScannerScreen from '../../screens/ScannerScreen';
import StaffScreen from '../../screens/StaffScreen';

export default [
    { name: 'Scanner', getComponent: () => ScannerScreen, path: 'app/venue/:venueId/scanner' },
    { name: 'Staff', getComponent: () => StaffScreen, path: 'app/venue/:venueId/staff' },
];
