import Armchair from 'lucide-react-native/icons/armchair';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { usePlace } from '../../hooks/usePlace';
import { openScreen } from '../../services/navigation';
import { layout } from '../../styles';
import Button from '../Button';
import ListRow from '../ListRow';
import QueryState from '../QueryState';
import ReservationInbox from '../reservations/ReservationInbox';
import SectionHeading from '../SectionHeading';
import VenueCard from './VenueCard';

const SHORTCUTS = [
    { screen: 'DayBook', icon: CalendarDays, title: 'Day book' },
    { screen: 'Scanner', icon: ScanLine, title: 'Scanner' },
];

const GROUPS = {
    'Your guests': [
        {
            screen: 'VenuePosts',
            icon: Megaphone,
            title: 'Offers and events',
            subtitle: 'Posts, ticket sales and metrics',
        },
        { screen: 'VenueReviews', icon: Star, title: 'Reviews', subtitle: 'Read and reply' },
    ],
    'Your page': [
        { screen: 'EditHours', icon: Clock, title: 'Opening hours', subtitle: 'The week, special days and closures' },
        { screen: 'EditMenus', icon: BookOpen, title: 'Menus', subtitle: 'Edit, or import a spreadsheet' },
        { screen: 'VenueMedia', icon: Images, title: 'Photos and videos', subtitle: 'Your cover and gallery' },
        { screen: 'EditVenue', icon: Store, title: 'Venue details', subtitle: 'Contact, cuisine and facilities' },
    ],
    'Set-up': [
        {
            screen: 'BookingSettings',
            icon: Armchair,
            title: 'Booking settings',
            subtitle: 'Tables and instant confirmation',
        },
        { screen: 'Staff', icon: Users, title: 'Door staff', subtitle: 'Invite people to scan tickets' },
    ],
};

export default function OwnerHome({ venueId }) {
    const query = usePlace(venueId);
    const venue = query.data;
    const open = (screen) => openScreen(screen, { venueId });

    return (
        <>
            <QueryState query={query} compact>
                {() => <VenueCard venue={venue} />}
            </QueryState>
            {/* Above the requests, however many there are, and in need of no reply, so that they work offline. */}
            <View style={layout.wrap}>
                {SHORTCUTS.map(({ screen, ...shortcut }) => (
                    <Button
                        key={screen}
                        {...shortcut}
                        variant="secondary"
                        small
                        onPress={() => open(screen)}
                        style={styles.shortcut}
                    />
                ))}
            </View>
            {venue && venue.status !== 'pending' && <ReservationInbox venue={venue} />}
            {Object.entries(GROUPS).map(([title, rows]) => (
                <View key={title}>
                    <SectionHeading title={title} />
                    {rows.map(({ screen, ...row }) => (
                        <ListRow key={screen} {...row} onPress={() => open(screen)} />
                    ))}
                </View>
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    shortcut: { flexGrow: 1 },
});
