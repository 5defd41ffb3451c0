import { asOf, NO_ANSWER, stageAt } from '@city-plans/rules/reservations/status.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout, sizes, space } from '../../styles';
import { formatDate, formatTime } from '../../utils/time';
import { joinFacts } from '../../utils/words';
import Card from '../Card';
import Picture from '../media/Picture';
import Tappable from '../Tappable';
import Text from '../Text';
import Figures from '../Figures';
import StatusBadge from './StatusBadge';

const STORY = {
    requested: () => "Your request is with the venue. You'll get a notice as soon as it answers.",
    awaiting: () => "The venue hasn't answered in 24 hours. You can keep waiting, call, or cancel.",
    confirmed: () => "You're booked. Give your name when you arrive.",
    visited: () => 'We hope you had a good time.',
    declined: ({ reason }) =>
        reason === NO_ANSWER ? 'There was no answer from the venue in time.' : "The venue couldn't take this booking.",
    cancelled: ({ cancelledBy }) => `${cancelledBy === 'venue' ? 'The venue' : 'You'} cancelled this booking.`,
    no_show: () => "The venue marked that you didn't come. Call if that is a mistake.",
};

const describeKept = ({ date, time, partySize }) =>
    `Your table for ${partySize} on ${formatDate(date)} at ${formatTime(time)} stays yours until the venue answers.`;

function Remark({ title, children }) {
    if (!children) return null;
    return (
        <View style={layout.tight}>
            <Text variant="label">{title}</Text>
            <Text>{children}</Text>
        </View>
    );
}

export default function BookingCard({ reservation: stored, now }) {
    const navigation = useNavigation();
    const reservation = asOf(stored, now);
    const { venue, date, evening, time, partySize, note, reason, changedFrom } = reservation;

    return (
        <Card flush>
            <Picture media={venue.cover} category={venue.category} seed={venue.id} size="full" style={styles.picture} />
            <View style={styles.body}>
                <Tappable onPress={() => navigation.navigate('Place', { id: venue.id })} style={styles.venue}>
                    <View style={[layout.wrap, styles.title]}>
                        <Text variant="heading" style={layout.shrink}>
                            {venue.name}
                        </Text>
                        <StatusBadge reservation={reservation} now={now} />
                    </View>
                    <Text variant="meta">{joinFacts(venue.address, venue.area)}</Text>
                </Tappable>
                <Figures values={{ Date: formatDate(date), Time: formatTime(time), Party: partySize }} />
                {evening !== date && (
                    <Text variant="meta">{`After midnight, on the night of ${formatDate(evening)}.`}</Text>
                )}
                <View style={layout.divider} />
                <Text color="onChip" aria-live="polite">
                    {STORY[stageAt(reservation, now)](reservation)}
                </Text>
                <Remark title="Kept for you">{changedFrom && describeKept(changedFrom)}</Remark>
                <Remark title="Reason">{reason !== NO_ANSWER && reason}</Remark>
                <Remark title="Your note">{note}</Remark>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    picture: { width: '100%', height: 132 },
    body: { gap: space.lg, padding: space.lg },
    venue: { minHeight: sizes.touch, gap: space.xs },
    title: { justifyContent: 'space-between' },
});
