import { openingsFromPairs } from '@city-plans/rules/hours/schedule.js';
import { WEEKDAY_NAMES, WEEKDAYS } from '@city-plans/rules/hours/wallClock.js';
import { describeOpenings } from '@city-plans/rules/hours/weekView.js';
import { useField } from 'formik';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useTextScale';
import { colors, layout, sizes, space } from '../../styles';
import { formatTime } from '../../utils/time';
import FieldFrame from '../FieldFrame';
import Panel from '../Panel';
import Tappable from '../Tappable';
import Text from '../Text';
import DaySheet from './DaySheet';

/** The enclosing Form's week of hours under `name`, where null is a week that has not been given. */
export default function WeekField({ name, label }) {
    const [{ value }, { error }, { setValue }] = useField(name);
    const [editedDay, setEditedDay] = useState(null);
    const hint = 'Tap a day to set its hours, and copy them to other days.';

    return (
        <FieldFrame label={label} hint={hint} error={typeof error === 'string' ? error : undefined}>
            <Panel flush style={styles.week}>
                {WEEKDAYS.map((day, index) => (
                    <DayRow
                        key={day}
                        name={WEEKDAY_NAMES[index]}
                        pairs={value && (value[day] ?? [])}
                        error={error?.[day]}
                        divider={day !== 'sun'}
                        onPress={() => setEditedDay(day)}
                    />
                ))}
            </Panel>
            {editedDay && (
                <DaySheet hours={value ?? {}} day={editedDay} onChange={setValue} onClose={() => setEditedDay(null)} />
            )}
        </FieldFrame>
    );
}

function DayRow({ name, pairs, error, divider, onPress }) {
    const isLarge = useIsLargeText();
    const times = pairs ? describeOpenings(openingsFromPairs(pairs), formatTime) : ['Not set'];
    return (
        <Tappable onPress={onPress} style={[styles.day, divider && layout.divider]}>
            <View style={layout.row}>
                <View style={[layout.fill, !isLarge && layout.row]}>
                    <Text bold style={styles.name}>
                        {name}
                    </Text>
                    <View style={[styles.times, !isLarge && styles.beside]}>
                        {times.map((time) => (
                            <Text key={time} color={pairs?.length > 0 ? 'text' : 'secondary'}>
                                {time}
                            </Text>
                        ))}
                    </View>
                </View>
                <ChevronRight size={18} color={colors.secondary} />
            </View>
            {error ? (
                <Text variant="meta" color="danger" role="alert">
                    {error}
                </Text>
            ) : null}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    week: { paddingHorizontal: space.lg, gap: 0 },
    day: { minHeight: sizes.touch, justifyContent: 'center', paddingVertical: space.md, gap: space.xs },
    name: { minWidth: 84 },
    times: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
    beside: { flex: 1, justifyContent: 'flex-end' },
});
