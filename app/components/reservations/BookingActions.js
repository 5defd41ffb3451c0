import { stageAt } from '@city-plans/rules/reservations/status.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useChangeReservation, useReservationAction } from '../../hooks/useReservations';
import { layout } from '../../styles';
import { formatDateTime } from '../../utils/time';
import Button from '../Button';
import DirectionsChip from '../map/DirectionsChip';
import Note from '../Note';
import Sheet from '../Sheet';
import Text from '../Text';
import CalendarButton from './CalendarButton';
import CallChip from './CallChip';
import ReserveForm from './ReserveForm';

/** What a diner can do about their reservation as it stands. */
export default function BookingActions({ reservation, now }) {
    const { id, venue, partySize } = reservation;
    const navigation = useNavigation();
    const stage = stageAt(reservation, now);
    const isAhead = ['requested', 'awaiting', 'confirmed'].includes(stage);

    return (
        <View style={layout.stack}>
            <View style={layout.wrap}>
                <DirectionsChip place={venue} />
                <CallChip phone={venue.phone} title="Call" />
            </View>
            {isAhead ? (
                <>
                    <CalendarButton url={`/reservations/${id}/calendar-link`} />
                    <ChangeOrCancel reservation={reservation} isOpen={now <= Date.parse(reservation.cancelUntilAt)} />
                </>
            ) : (
                <Button
                    title={stage === 'visited' ? 'Book again' : 'Find another time'}
                    onPress={() => navigation.navigate('Reserve', { venueId: venue.id, partySize })}
                />
            )}
        </View>
    );
}

function ChangeOrCancel({ reservation, isOpen }) {
    const { id, venue, startsLocal, cancelUntilLocal } = reservation;
    const confirm = useConfirm();
    const [isChanging, setChanging] = useState(false);
    const cancel = useReservationAction(id, 'cancel');
    const change = useChangeReservation(id);

    async function handleChange(details) {
        await change.mutateAsync(details);
        setChanging(false);
    }

    async function handleCancel() {
        const isSure = await confirm({
            title: 'Cancel this booking?',
            message: `${venue.name} will be told that you aren't coming on ${formatDateTime(startsLocal)}.`,
            confirmLabel: 'Yes, cancel it',
            cancelLabel: 'Keep it',
            destructive: true,
        });
        if (isSure) cancel.mutate();
    }

    if (!isOpen) {
        return (
            <Note tone="warning">
                Changes and cancellations close an hour before the start, as the venue is getting ready for you. If your
                plans have changed, please call.
            </Note>
        );
    }

    return (
        <>
            <View style={layout.row}>
                <Button title="Change" variant="secondary" onPress={() => setChanging(true)} style={layout.fill} />
                <Button
                    title="Cancel"
                    label="Cancel booking"
                    variant="danger"
                    busy={cancel.isPending}
                    onPress={handleCancel}
                    style={layout.fill}
                />
            </View>
            <Text variant="meta" center>{`Change or cancel until ${formatDateTime(cancelUntilLocal)}.`}</Text>
            <Sheet visible={isChanging} title="Change your booking" onClose={() => setChanging(false)}>
                <ReserveForm venueId={venue.id} start={reservation} changing={reservation} onSubmit={handleChange} />
            </Sheet>
        </>
    );
}
