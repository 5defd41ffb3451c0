import { MINUTE_MS } from '@city-plans/rules/constants.js';
import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useRequests } from '../../hooks/useVenueBookings';
import { layout } from '../../styles';
import Button from '../Button';
import ListRow from '../ListRow';
import QueryState from '../QueryState';
import SectionHeading from '../SectionHeading';
import RequestCard from './RequestCard';
import StaleNote from './StaleNote';

/** A venue's unanswered requests, soonest first. It is a plain column, for a scrolling screen. */
export default function ReservationInbox({ venue }) {
    const query = useRequests(venue.id);
    const now = useNow(MINUTE_MS);
    const total = query.data?.pages[0].total;

    return (
        <View style={layout.stack}>
            <SectionHeading title={total ? `Requests (${total})` : 'Requests'} />
            <StaleNote query={query} />
            <QueryState query={query} compact>
                {() =>
                    query.items.map((request) => (
                        <RequestCard key={request.id} reservation={request} today={venue.today} now={now} />
                    ))
                }
            </QueryState>
            {total === 0 && (
                <ListRow
                    icon={Inbox}
                    title="No requests waiting"
                    subtitle="New ones appear here at once."
                    divider={false}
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
