import { hasStarted, isActive } from '@city-plans/rules/reservations/status.js';
import { freeTables } from '@city-plans/rules/reservations/tables.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useNow } from '../../hooks/useNow';
import { useReservationAction } from '../../hooks/useReservations';
import { useMoveTable } from '../../hooks/useVenueBookings';
import { layout } from '../../styles';
import { formatDateTime } from '../../utils/time';
import { countOf, joinFacts } from '../../utils/words';
import Button from '../Button';
import ChoiceField from '../ChoiceField';
import Sheet from '../Sheet';
import Text from '../Text';
import GuestDetails from './GuestDetails';
import ReasonForm from './ReasonForm';
import StatusBadge from './StatusBadge';

const stayOf = ({ table, startsAt, endsAt }) => ({
    tableId: table?.id,
    start: Date.parse(startsAt),
    end: Date.parse(endsAt),
});

function tableOptions(reservation, { tables, items }) {
    const stays = items.filter((other) => isActive(other) && other.id !== reservation.id).map(stayOf);
    const free = freeTables({ tables, stays }, stayOf(reservation));
    const fitting = free.filter(
        ({ id, maxSeats }) => maxSeats >= reservation.partySize || id === reservation.table?.id,
    );
    return [
        ...(fitting.length > 0 ? fitting : free).map(({ id, name, maxSeats }) => ({
            value: id,
            label: `${name} · seats ${maxSeats}`,
        })),
        { value: null, label: 'No table' },
    ];
}

/** One entry of the day's `book`, and what the venue can do about it. */
export default function GuestSheet({ reservation, book, onClose }) {
    const { id, guest, partySize, startsLocal, endsAt, status, reason, table, userId } = reservation;
    const confirm = useConfirm();
    const now = useNow(15_000);
    const [isCancelling, setCancelling] = useState(false);
    const noShow = useReservationAction(id, 'no-show', { success: 'Marked as a no-show' });
    const move = useMoveTable(id);
    const isOn = isActive(reservation) && now < Date.parse(endsAt);

    async function handleNoShow() {
        const isSure = await confirm({
            title: `${guest.name} didn't come?`,
            message: `This frees the table${userId ? ' and tells the guest' : ''}. It can't be undone.`,
            confirmLabel: 'Mark no-show',
            cancelLabel: 'Go back',
            destructive: true,
        });
        if (isSure) noShow.mutate(undefined, { onSuccess: onClose });
    }

    if (isCancelling) {
        return (
            <Sheet title="Cancel this booking?" onClose={onClose}>
                <ReasonForm reservation={reservation} action="cancel" onDone={onClose} />
            </Sheet>
        );
    }

    return (
        <Sheet title={guest.name} onClose={onClose}>
            <View style={layout.between}>
                <Text variant="large" style={layout.fill}>
                    {joinFacts(formatDateTime(startsLocal), countOf(partySize, 'guest'))}
                </Text>
                <StatusBadge reservation={reservation} now={now} />
            </View>
            {reason ? <Text color="secondary">{`Reason: ${reason}`}</Text> : null}
            <GuestDetails reservation={reservation} />
            {isOn && book.tables.length > 0 && (
                <ChoiceField
                    label="Table"
                    hint="These are free for the whole stay."
                    options={tableOptions(reservation, book)}
                    value={move.isPending ? move.variables : (table?.id ?? null)}
                    onChange={move.mutate}
                />
            )}
            {status === 'confirmed' && hasStarted(reservation, now) && (
                <Button title="No-show" variant="secondary" busy={noShow.isPending} onPress={handleNoShow} />
            )}
            {isOn && <Button title="Cancel booking" variant="danger" onPress={() => setCancelling(true)} />}
        </Sheet>
    );
}
