import { MAX_OPENINGS_A_DAY } from '@city-plans/rules/hours/schemas.js';
import { minuteOf, timeOf } from '@city-plans/rules/hours/wallClock.js';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles';
import Button from '../Button';
import ChoiceField from '../ChoiceField';
import FieldFrame from '../FieldFrame';
import IconButton from '../IconButton';
import Text from '../Text';
import TimeField from '../TimeField';

export const FIRST_OPENING = ['09:00', '17:00'];
const ALL_DAY = ['00:00', '00:00'];
const SUGGESTED_MINUTES = 180;

const MODES = [
    { value: 'set', label: 'Open' },
    { value: 'always', label: '24 hours' },
    { value: 'closed', label: 'Closed' },
];

function modeOf(pairs) {
    if (pairs.length === 0) return 'closed';
    return pairs.length === 1 && pairs[0].join() === ALL_DAY.join() ? 'always' : 'set';
}

function openingAfter([, closes]) {
    const open = minuteOf(closes) + SUGGESTED_MINUTES;
    return [timeOf(open), timeOf(open + SUGGESTED_MINUTES)];
}

/** One day's ['HH:mm', 'HH:mm'] pairs: set times, around the clock, or closed. */
export default function OpeningsField({ value, onChange, error }) {
    const mode = modeOf(value);
    // A slip onto Closed must not lose the times that were entered.
    const lastTimes = useRef([FIRST_OPENING]);

    function handleMode(next) {
        if (mode === 'set') lastTimes.current = value;
        onChange({ set: lastTimes.current, always: [ALL_DAY], closed: [] }[next]);
    }

    const replace = (index, pair) => onChange(value.map((other, at) => (at === index ? pair : other)));

    return (
        <FieldFrame error={error}>
            <ChoiceField label="Hours" options={MODES} value={mode} onChange={handleMode} />
            {mode === 'set' &&
                value.map((pair, index) => (
                    <Opening
                        key={index}
                        pair={pair}
                        suffix={index > 0 ? `, opening ${index + 1}` : ''}
                        onChange={(next) => replace(index, next)}
                        onRemove={value.length > 1 && (() => onChange(value.filter((_, at) => at !== index)))}
                    />
                ))}
            {mode === 'set' && value.length < MAX_OPENINGS_A_DAY && (
                <Button
                    title="Add another opening"
                    variant="link"
                    icon={Plus}
                    onPress={() => onChange([...value, openingAfter(value[value.length - 1])])}
                    style={styles.add}
                />
            )}
        </FieldFrame>
    );
}

function Opening({ pair: [opens, closes], suffix, onChange, onRemove }) {
    const field = { hideLabel: true, style: styles.time };
    return (
        <View style={layout.tight}>
            <View style={[layout.wrap, styles.opening]}>
                <TimeField
                    {...field}
                    label={`Opens${suffix}`}
                    value={opens}
                    onChange={(time) => onChange([time, closes])}
                />
                <TimeField
                    {...field}
                    label={`Closes${suffix}`}
                    value={closes}
                    onChange={(time) => onChange([opens, time])}
                />
                {onRemove && (
                    <IconButton
                        icon={X}
                        label={`Remove the opening at ${opens}`}
                        variant="plain"
                        color="secondary"
                        onPress={onRemove}
                    />
                )}
            </View>
            {closes <= opens && closes !== '00:00' && <Text variant="caption">Closes the next day</Text>}
        </View>
    );
}

const styles = StyleSheet.create({
    // Wide enough for AM and PM. On a small phone the remove button drops to the next line instead.
    time: { flexGrow: 1, flexBasis: 136 },
    opening: { justifyContent: 'flex-end', rowGap: 0 },
    add: { alignSelf: 'flex-start' },
});
