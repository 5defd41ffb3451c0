import BookingScreen from '../../screens/BookingScreen';
import BookingSettingsScreen from '../../screens/BookingSettingsScreen';
import DayBookScreen from '../../screens/DayBookScreen';
import ReserveScreen from '../../screens/ReserveScreen';
import { SHEET_OPTIONS } from '../options';

export default [
    { name: 'Reserve', component: ReserveScreen, path: 'app/reserve/:venueId', options: SHEET_OPTIONS },
    { name: 'Booking', component: BookingScreen, path: 'app/booking/:id' },
    { name: 'DayBook', component: DayBookScreen, path: 'app/day-book/:venueId' },
    { name: 'BookingSettings', component: BookingSettingsScreen, path: 'app/booking-settings/:venueId' },
];
