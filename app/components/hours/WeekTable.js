import { addDays } from '@city-plans/rules/hours/wallClock.js';
import { describeOpenings, exceptionsFrom, nameDates, weekView } from '@city-plans/rules/hours/weekView.js';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsLargeText, useTextScale } from '../../hooks/useTextScale';
import { layout, space } from '../../styles';
import { formatTime } from '../../utils/time';
import { joinFacts } from '../../utils/words';
import Text from '../Text';

const MOST_EXCEPTIONS = 3;
const NAME_WIDTH = 84;
// From this width there is room to line the table up with the label above it, past the icon disc.
const ROOMY_WIDTH = 380;

/** The seven days from today, then the next special days and closures beyond them. */
export default function WeekTable({ schedule, today }) {
    const room = useWindowDimensions().width / useTextScale();
    const later = exceptionsFrom(schedule, addDays(today, 7)).slice(0, MOST_EXCEPTIONS);
    const caveat = joinFacts(schedule.note, schedule.mayDifferOnHolidays && 'Hours may differ on holidays');

    return (
        <View style={[styles.table, room >= ROOMY_WIDTH && styles.indented]}>
            {weekView(schedule, today, formatTime).map(({ dates, ...row }) => (
                <DayRow key={dates[0]} {...row} isToday={dates[0] === today} />
            ))}
            {later.length > 0 && (
                <Text variant="label" style={styles.later}>
                    Coming up
                </Text>
            )}
            {later.map(({ kind, from, to, openings, note }) => (
                <DayRow
                    key={kind + from}
                    name={nameDates(from, to)}
                    times={describeOpenings(openings, formatTime)}
                    note={note}
                />
            ))}
            {caveat ? <Text variant="caption">{caveat}</Text> : null}
        </View>
    );
}

function DayRow({ name, times, kitchen, flag, note, isToday }) {
    const scale = useTextScale();
    const isStacked = useIsLargeText();
    return (
        <View accessible style={!isStacked && styles.row}>
            <Text
                variant="meta"
                bold
                color={isToday ? 'text' : 'secondary'}
                style={!isStacked && { width: NAME_WIDTH * scale }}
            >
                {name}
            </Text>
            <View style={!isStacked && layout.fill}>
                <View style={styles.times}>
                    <Times times={times} variant="meta" color="text" bold={isToday} />
                    {flag && (
                        <Text variant="meta">
                            {' · '}
                            <Text variant="meta" color="warning">
                                {flag}
                            </Text>
                        </Text>
                    )}
                </View>
                {kitchen && (
                    <View style={styles.times}>
                        <Text variant="caption">Kitchen </Text>
                        <Times times={kitchen.map((time) => time.replace('Closed', 'closed'))} variant="caption" />
                    </View>
                )}
                {note ? <Text variant="caption">{note}</Text> : null}
            </View>
        </View>
    );
}

/** One Text for each opening, so that a line breaks between two and never inside one. */
function Times({ times, ...look }) {
    return times.map((time, index) => (
        <Text key={time} style={layout.shrink} {...look}>
            {index < times.length - 1 ? `${time}, ` : time}
        </Text>
    ));
}

const styles = StyleSheet.create({
    table: { gap: space.sm },
    indented: { paddingLeft: 44 },
    row: { flexDirection: 'row', gap: space.xs },
    times: { flexDirection: 'row', flexWrap: 'wrap' },
    later: { marginTop: space.xs },
});
