import { useState } from 'react';
import { View } from 'react-native';
import { useReservationAction } from '../../hooks/useReservations';
import { layout } from '../../styles';
import { formatDateTime, formatDay, formatTime } from '../../utils/time';
import { countOf, joinFacts } from '../../utils/words';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import Sheet from '../Sheet';
import Text from '../Text';
import GuestDetails from './GuestDetails';
import ReasonForm from './ReasonForm';

const describeChange = ({ date, time, partySize }) =>
    `A change. If you decline, they keep ${formatDateTime(`${date}T${time}`)} for ${partySize}.`;

export default function RequestCard({ reservation, today, now }) {
    const { id, guest, partySize, startsLocal, table, revision, answerDueAt, changedFrom } = reservation;
    const [isDeclining, setDeclining] = useState(false);
    const accept = useReservationAction(id, 'accept', { success: `${guest.name} is confirmed` });
    const closeSheet = () => setDeclining(false);

    return (
        <Card role="group" aria-label={`Request from ${guest.name}`}>
            <View style={layout.between}>
                <View style={[layout.fill, layout.tight]}>
                    <Text variant="name">{guest.name}</Text>
                    <Text color="onChip">
                        {joinFacts(
                            `${formatDay(startsLocal, today)}, ${formatTime(startsLocal)}`,
                            countOf(partySize, 'guest'),
                            table && `Table ${table.name}`,
                        )}
                    </Text>
                    {changedFrom && (
                        <Text variant="meta" color="warning">
                            {describeChange(changedFrom)}
                        </Text>
                    )}
                </View>
                {now >= Date.parse(answerDueAt) && <Badge title="Overdue" tone="warning" />}
            </View>
            <GuestDetails reservation={reservation} />
            <View style={layout.row}>
                <Button
                    title="Decline"
                    variant="secondary"
                    small
                    onPress={() => setDeclining(true)}
                    style={layout.fill}
                />
                <Button
                    title="Accept"
                    small
                    busy={accept.isPending}
                    onPress={() => accept.mutate({ revision })}
                    style={layout.fill}
                />
            </View>
            <Sheet visible={isDeclining} title="Decline this request?" onClose={closeSheet}>
                <ReasonForm reservation={reservation} action="decline" onDone={closeSheet} />
            </Sheet>
        </Card>
    );
}
