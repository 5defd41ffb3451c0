import { groupBySitting } from '@city-plans/rules/reservations/slots.js';
import { View } from 'react-native';
import { layout } from '../../styles';
import { formatDate } from '../../utils/time';
import Button from '../Button';
import Panel from '../Panel';
import Text from '../Text';
import CallChip from './CallChip';
import SlotGrid from './SlotGrid';

/** An evening's times, or why it has none and what to do instead. */
export default function DaySlots({ day, chosen, onChoose, onChangeDay }) {
    const { items, date, problem, nextDate, venue } = day;

    if (problem) {
        return (
            <Panel aria-live="polite">
                <Text variant="large" center>
                    {problem.message}
                </Text>
                {nextDate ? (
                    <Button
                        title={`Next day with room: ${formatDate(nextDate)}`}
                        variant="secondary"
                        small
                        onPress={() => onChangeDay(nextDate)}
                    />
                ) : (
                    <View style={layout.center}>
                        <Text variant="meta" center>
                            The venue may still be able to help.
                        </Text>
                        <CallChip phone={venue.phone} />
                    </View>
                )}
            </Panel>
        );
    }

    return groupBySitting(items, date, venue.category).map((group) => (
        <SlotGrid key={group.title} {...group} chosen={chosen} onChoose={onChoose} />
    ));
}
