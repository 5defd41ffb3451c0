import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles';
import DateField from '../DateField';
import FieldFrame from '../FieldFrame';
import SwitchRow from '../SwitchRow';
import TimeField from '../TimeField';

/** A wall clock, 'YYYY-MM-DDTHH:mm'. With a `switchLabel` it can be turned off, to null, and on, to `suggestion`. */
export default function DateTimeField({ label, switchLabel, suggestion, value, onChange, error, hint }) {
    const [date, time] = value?.split('T') ?? [];
    return (
        <FieldFrame label={switchLabel ? null : label} error={error} hint={hint}>
            {switchLabel ? (
                <SwitchRow
                    label={switchLabel}
                    value={value !== null}
                    onChange={(isOn) => onChange(isOn ? suggestion : null)}
                />
            ) : null}
            {value !== null && (
                <View style={layout.wrap}>
                    <DateField
                        label={`${label} date`}
                        hideLabel
                        value={date}
                        onChange={(day) => onChange(`${day}T${time}`)}
                        style={styles.date}
                    />
                    <TimeField
                        label={`${label} time`}
                        hideLabel
                        value={time}
                        onChange={(clock) => onChange(`${date}T${clock}`)}
                        style={styles.time}
                    />
                </View>
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    date: { flexGrow: 3, flexBasis: 160 },
    time: { flexGrow: 2, flexBasis: 136 },
});
