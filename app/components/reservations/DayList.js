import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { guestsOf, isActive } from '@city-plans/rules/reservations/status.js';
import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { colors, layout, radii, space } from '../../styles';
import { formatTime } from '../../utils/time';
import { countOf, joinFacts } from '../../utils/words';
import EmptyState from '../EmptyState';
import Panel from '../Panel';
import Tappable from '../Tappable';
import Text from '../Text';
import Figures from '../Figures';
import RequestCard from './RequestCard';
import StatusBadge from './StatusBadge';

function Entry({ reservation, hasTables, now, onOpen }) {
    const { id, guest, partySize, table, note, time, status } = reservation;
    const isOn = isActive(reservation);
    const needsTable = isOn && hasTables && !table;
    const facts = isOn ? joinFacts(table && `Table ${table.name}`, note) : formatTime(time);

    return (
        <Tappable onPress={() => onOpen(id)} style={styles.entry}>
            <View style={[styles.party, layout.center]}>
                <Text variant="name" color={isOn ? 'text' : 'secondary'} aria-label={countOf(partySize, 'guest')}>
                    {partySize}
                </Text>
            </View>
            <View style={layout.fill}>
                <Text variant="large" bold color={isOn ? 'text' : 'secondary'}>
                    {guest.name}
                </Text>
                {facts ? (
                    <Text variant="meta" numberOfLines={2}>
                        {facts}
                    </Text>
                ) : null}
            </View>
            {needsTable && (
                <Text variant="meta" color="warning" bold>
                    No table
                </Text>
            )}
            {status !== 'confirmed' && <StatusBadge reservation={reservation} now={now} />}
        </Tappable>
    );
}

function Section({ title, aside, children }) {
    return (
        <View style={styles.section}>
            <View style={layout.between}>
                <Text variant="name" color="link" role="heading" aria-level={2}>
                    {title}
                </Text>
                <Text variant="meta">{aside}</Text>
            </View>
            {children}
        </View>
    );
}

/** A day's totals, then its reservations under their times. Those that are off come last. */
export default function DayList({ book: { items, totals, tables, today }, onOpen }) {
    const now = useNow(MINUTE_MS);
    if (items.length === 0) {
        const message = 'Reservations for this day will appear here. Add phone and walk-in guests below.';
        return <EmptyState icon={BookOpen} title="No bookings" message={message} />;
    }

    const active = items.filter(isActive);
    const off = items.filter((reservation) => !isActive(reservation));
    const draw = (reservation) =>
        reservation.status === 'requested' ? (
            <RequestCard key={reservation.id} reservation={reservation} today={today} now={now} />
        ) : (
            <Entry
                key={reservation.id}
                reservation={reservation}
                hasTables={tables.length > 0}
                now={now}
                onOpen={onOpen}
            />
        );

    return (
        <>
            <Panel>
                <Figures
                    values={{ Guests: totals.guests, Bookings: totals.reservations, 'To answer': totals.requests }}
                />
            </Panel>
            {[...new Set(active.map(({ startsLocal }) => startsLocal))].map((start) => {
                const arriving = active.filter(({ startsLocal }) => startsLocal === start);
                return (
                    <Section key={start} title={formatTime(start)} aside={countOf(guestsOf(arriving), 'guest')}>
                        {arriving.map(draw)}
                    </Section>
                );
            })}
            {off.length > 0 && <Section title="Not coming">{off.map(draw)}</Section>}
        </>
    );
}

const styles = StyleSheet.create({
    section: { gap: space.sm },
    entry: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.md,
        borderRadius: radii.panel,
        backgroundColor: colors.card,
    },
    party: { minWidth: 40, minHeight: 40, borderRadius: radii.slot, backgroundColor: colors.chip },
});
