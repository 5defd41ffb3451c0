import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../styles';
import { formatDate, formatTime, phoneToday, USES_24_HOURS, wallClock } from '../utils/time';
import Button from './Button';
import Card from './Card';
import Tappable from './Tappable';
import Text from './Text';

// The picker runs in UTC, where every wall-clock time exists whatever the phone's zone does that night.
const MODES = {
    date: {
        pattern: 'YYYY-MM-DD',
        show: formatDate,
        toDate: (date) => wallClock(`${date || phoneToday()}T12:00`).toDate(),
    },
    time: {
        pattern: 'HH:mm',
        show: formatTime,
        toDate: (time) => wallClock(`2000-01-01T${time || '12:00'}`).toDate(),
    },
};

/** The platform's own date or time picker, behind a field. */
export default function ClockInput({ mode, label, value, onChange, min, max }) {
    const { pattern, show, toDate } = MODES[mode];
    const [draft, setDraft] = useState(null);
    const shown = value ? show(value) : `Choose a ${mode}`;
    const picker = { mode, timeZoneName: 'UTC', minimumDate: min && toDate(min), maximumDate: max && toDate(max) };

    function handleChosen(date) {
        setDraft(null);
        onChange(wallClock(date).format(pattern));
    }

    function handleOpen() {
        const start = toDate(value || min);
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
