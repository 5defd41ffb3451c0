import { View } from 'react-native';
import { layout } from '../../styles';
import { addDays, formatDay, phoneToday } from '../../utils/time';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import DateField from '../DateField';

const QUICK_DAYS = 7;

/** A day: one of the coming week at a tap, or any up to `daysAhead`. `children` sit beside the date. */
export default function DayField({ value, onChange, daysAhead = 365, children }) {
    const today = phoneToday();
    const week = Array.from({ length: QUICK_DAYS }, (_, index) => addDays(today, index));
    return (
        <View style={layout.stack}>
            <ChipRow bleed>
                {week.map((date) => (
                    <Chip key={date} title={formatDay(date)} selected={date === value} onPress={() => onChange(date)} />
                ))}
            </ChipRow>
            <View style={layout.row}>
                <DateField
                    label="Day"
                    value={value}
                    min={today}
                    max={addDays(today, daysAhead)}
                    onChange={(date) => date && onChange(date)}
                    style={layout.fill}
                />
                {children}
            </View>
        </View>
    );
}
