import BookingScreen from '../../screens/BookingScreen';
import BookingSettingsScreen from '../../screens/BookingSettingsScreen';
import DayBookScreen from '../../screens/DayBookScreen';
import ReserveScreen from '../../screens/ReserveScreen';
import { SHEET_OPTIONS } from '../options';

export default [
    { name: 'Reserve', getComponent: () => ReserveScreen, path: 'app/reserve/:venueId', options: SHEET_OPTIONS },
    { name: 'Booking', getComponent: () => BookingScreen, path: 'app/booking/:id' },
    { name: 'DayBook', getComponent: () => DayBookScreen, path: 'app/day-book/:venueId' },
    { name: 'BookingSettings', getComponent: () => BookingSettingsScreen, path: 'app/booking-settings/:venueId' },
];
