import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../styles';
import { formatDate, formatTime, phoneToday, USES_24_HOURS, wallClock } from '../utils/time';
import Button from './Button';
import Card from './Card';
import Tappable from './Tappable';
import Text from './Text';

const MODES = {
    // In the phone's own zone, since Android's calendar reads its limits in that zone whichever one it is given.
    date: {
        show: formatDate,
        toDate: (date) => dayjs(`${date || phoneToday()}T12:00`).toDate(),
        toText: (date) => dayjs(date).format('YYYY-MM-DD'),
    },
    // In UTC, where every wall-clock time exists whatever the phone's zone does that night.
    time: {
        timeZoneName: 'UTC',
        show: formatTime,
        toDate: (time) => wallClock(`2000-01-01T${time || '12:00'}`).toDate(),
        toText: (date) => wallClock(date).format('HH:mm'),
    },
};

function within(value, min, max) {
    if (value < min) return min;
    return value > max ? max : value;
}

/** The platform's own date or time picker, behind a field. */
export default function ClockInput({ mode, label, value, onChange, min, max }) {
    const { timeZoneName, show, toDate, toText } = MODES[mode];
    const [draft, setDraft] = useState(null);
    const shown = value ? show(value) : `Choose a ${mode}`;
    const picker = { mode, timeZoneName, minimumDate: min && toDate(min), maximumDate: max && toDate(max) };

    function handleChosen(date) {
        setDraft(null);
        onChange(toText(date));
    }

    function handleOpen() {
        // iOS shows the nearest allowed day without reporting it, so Done would give back one that is not shown.
        const start = toDate(within(value || min, min, max));
        if (Platform.OS === 'ios') return setDraft(start);
        const onValueChange = (_event, date) => handleChosen(date);
        DateTimePickerAndroid.open({ ...picker, value: start, is24Hour: USES_24_HOURS, onValueChange });
    }

    return (
        <>
            <Tappable label={label} aria-valuetext={shown} onPress={handleOpen} style={layout.field}>
                <Text variant="large" color={value ? 'text' : 'secondary'}>
                    {shown}
                </Text>
            </Tappable>
            {draft && (
                <Modal transparent animationType="fade" onRequestClose={() => setDraft(null)}>
                    <View style={styles.scrim}>
                        <Card>
                            <DateTimePicker
                                {...picker}
                                value={draft}
                                display={mode === 'date' ? 'inline' : 'spinner'}
                                themeVariant="dark"
                                accentColor={colors.link}
                                onValueChange={(_event, date) => setDraft(date)}
                            />
                            <Button title="Done" onPress={() => handleChosen(draft)} />
                            <Button title="Cancel" variant="link" onPress={() => setDraft(null)} />
                        </Card>
                    </View>
                </Modal>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: space.sm,
        backgroundColor: colors.scrim,
    },
});
