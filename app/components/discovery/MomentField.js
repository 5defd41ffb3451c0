import { layout } from '../../styles';
import { addDays, phoneToday } from '../../utils/time';
import TimeField from '../TimeField';
import DayField from './DayField';

const DINNER_HOUR = 20;

/** The next dinner time, to start from. */
export const nextDinner = () => ({
    date: addDays(phoneToday(), new Date().getHours() < DINNER_HOUR ? 0 : 1),
    time: `${DINNER_HOUR}:00`,
});

/** The value is `{date, time}` on the city's clock. */
export default function MomentField({ value, onChange, daysAhead }) {
    return (
        <DayField value={value.date} daysAhead={daysAhead} onChange={(date) => onChange({ ...value, date })}>
            <TimeField
                label="Time"
                value={value.time}
                onChange={(time) => time && onChange({ ...value, time })}
                style={layout.fill}
            />
        </DayField>
    );
}
