import { groupBySitting } from '@city-plans/rules/reservations/slots.js';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from '../../styles';
import { formatDate } from '../../utils/time';
import Button from '../Button';
import Panel from '../Panel';
import Text from '../Text';
import CallChip from './CallChip';
import SlotGrid from './SlotGrid';

// The height of all else in the sheet, and the least that is worth scrolling in: below it, the whole sheet scrolls.
const REST_OF_SHEET = 470;
const LEAST_ROOM = 180;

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

    return (
        <Sittings key={date} groups={groupBySitting(items, date, venue.category)} chosen={chosen} onChoose={onChoose} />
    );
}

/** A long day scrolls within its own area, opened at the chosen time, so that the party and the day stay in view. */
function Sittings({ groups, chosen, onChoose }) {
    const { height } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    const scroller = useRef(null);
    const openAt = useRef(chosen);
    const room = height - top - bottom - REST_OF_SHEET;

    function handleLayout({ slots }, { y, height: groupHeight }) {
        const index = slots.findIndex(({ startsAt }) => startsAt === openAt.current?.startsAt);
        if (index < 0) return;
        openAt.current = null;
        const middle = y + (groupHeight * (index + 1)) / slots.length;
        scroller.current?.scrollTo({ y: Math.max(0, middle - room / 2), animated: false });
    }

    const grids = groups.map((group) => (
        <View key={group.title} onLayout={({ nativeEvent }) => handleLayout(group, nativeEvent.layout)}>
            <SlotGrid {...group} chosen={chosen} onChoose={onChoose} />
        </View>
    ));
    if (room < LEAST_ROOM) return <View style={layout.stack}>{grids}</View>;

    return (
        <ScrollView
            ref={scroller}
            nestedScrollEnabled
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            style={[styles.scroller, { maxHeight: room }]}
            contentContainerStyle={[layout.stack, styles.grids]}
        >
            {grids}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // A grid overhangs by half a gap, which would otherwise be enough to scroll.
    scroller: { marginHorizontal: -space.xs },
    grids: { paddingHorizontal: space.xs, paddingBottom: space.xs },
});
