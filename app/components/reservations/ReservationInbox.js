import { MINUTE_MS } from '@city-plans/rules/constants.js';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useIsOutOfDate, useRequests } from '../../hooks/useVenueBookings';
import { openScreen } from '../../services/navigation';
import { layout } from '../../styles';
import Button from '../Button';
import ListRow from '../ListRow';
import QueryState from '../QueryState';
import SectionHeading from '../SectionHeading';
import OutOfDateNote from './OutOfDateNote';
import RequestCard from './RequestCard';

/** Why the inbox is empty, and the `screen` that changes it if no request can come. */
function whyEmpty({ status, reservable, schedule }) {
    if (status === 'hidden') {
        return {
            icon: CalendarOff,
            title: 'Your venue is hidden',
            subtitle: 'List it to take requests.',
            screen: 'EditVenue',
        };
    }
    if (reservable) return { icon: Inbox, title: 'No requests waiting', subtitle: 'New ones appear here at once.' };
    if (!schedule?.week) {
        return {
            icon: Clock,
            title: "Guests can't reserve yet",
            subtitle: 'Add your opening hours.',
            screen: 'EditHours',
        };
    }
    return {
        icon: CalendarOff,
        title: 'Reservations are off',
        subtitle: 'Switch them on to take requests.',
        screen: 'BookingSettings',
    };
}

/** A venue's unanswered requests, soonest first. It is a plain column, for a scrolling screen. */
export default function ReservationInbox({ venue }) {
    const query = useRequests(venue.id);
    const isOutOfDate = useIsOutOfDate(query);
    const now = useNow(MINUTE_MS);
    const total = query.data?.pages[0].total;
    const { screen, ...empty } = whyEmpty(venue);

    return (
        <View style={layout.stack}>
            <SectionHeading title={total ? `Requests (${total})` : 'Requests'} />
            {isOutOfDate && <OutOfDateNote />}
            <QueryState query={query} compact>
                {() =>
                    query.items.map((request) => (
                        <RequestCard key={request.id} reservation={request} today={venue.today} now={now} />
                    ))
                }
            </QueryState>
            {total === 0 && !isOutOfDate && (
                <ListRow
                    {...empty}
                    divider={false}
                    onPress={screen && (() => openScreen(screen, { venueId: venue.id }))}
                />
            )}
            {query.hasNextPage && (
                <Button
                    title="Show more requests"
                    variant="link"
                    busy={query.isFetchingNextPage}
                    onPress={() => query.fetchNextPage()}
                />
            )}
        </View>
    );
}
