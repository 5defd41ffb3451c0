import { formatMoney } from '@city-plans/rules/money.js';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fonts, layout, space } from '../../styles';
import { formatPrice } from '../../utils/posts';
import { formatDate, formatTime } from '../../utils/time';
import { joinFacts } from '../../utils/words';
import Card from '../Card';
import Picture from '../media/Picture';
import Note from '../Note';
import Text from '../Text';
import Figures from '../Figures';
import TicketBadge from './TicketBadge';
import TicketCode from './TicketCode';

// On a shorter screen the picture gives way, so that the door sees the code and the number admitted together.
const ROOMY_HEIGHT = 660;

const REFUND_REASONS = {
    organiser: 'The organiser refunded this ticket.',
    event_cancelled: 'This event was cancelled.',
    paid_late: 'Your payment arrived after the tickets had gone.',
};

function explain({ status, reason, totalMinor, currency, payment, scannedLocal }) {
    if (status === 'used') return `Scanned at the door at ${formatTime(scannedLocal)}.`;
    if (status !== 'refunded') return status === 'valid' ? null : 'This order has not been paid for.';
    if (totalMinor === 0) return REFUND_REASONS[reason];
    const progress = payment?.status === 'refunded' ? 'has been sent back' : 'is on its way back';
    return `${REFUND_REASONS[reason]} ${formatMoney(totalMinor, currency)} ${progress} to you.`;
}

export default function TicketCard({ ticket }) {
    const { post, status } = ticket;
    const admits = status === 'valid' || status === 'used';
    const explanation = explain(ticket);
    const hasRoom = useWindowDimensions().height >= ROOMY_HEIGHT;

    return (
        <Card flush>
            {hasRoom && (
                <Picture media={post.cover} category={post.venue.category} seed={post.venueId} style={styles.picture} />
            )}
            <View style={styles.body}>
                <View style={layout.tight}>
                    <View style={layout.between}>
                        <Text variant="heading" role="heading" aria-level={2} numberOfLines={3} style={layout.shrink}>
                            {post.title}
                        </Text>
                        <TicketBadge ticket={ticket} />
                    </View>
                    <Text variant="meta" numberOfLines={3}>
                        {joinFacts(post.venue.name, post.venue.area, ticket.typeName)}
                    </Text>
                </View>
                {explanation ? <Note tone={admits ? 'info' : 'warning'}>{explanation}</Note> : null}
                {admits && (
                    <View style={layout.stack}>
                        <TicketCode token={ticket.qrToken} />
                        {/* For the door to type when the camera can't read the code. */}
                        <Text variant="caption" center selectable style={styles.token}>
                            {ticket.qrToken}
                        </Text>
                    </View>
                )}
                <Figures
                    values={{
                        Date: formatDate(post.startsLocal),
                        Starts: formatTime(post.startsLocal),
                        [admits ? 'Admits' : 'Seats']: ticket.qty,
                        [admits ? 'Paid' : 'Total']: formatPrice(ticket.totalMinor, ticket.currency),
                    }}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    picture: { height: 130 },
    token: { fontFamily: fonts.code },
    body: { gap: space.lg, padding: space.xl },
});
