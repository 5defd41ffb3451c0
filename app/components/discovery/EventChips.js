import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { formatDate, phoneToday } from '../../utils/time';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Sheet from '../Sheet';
import AreaChip from './AreaChip';
import DayField from './DayField';

const TIMES = { tonight: 'Tonight', tomorrow: 'Tomorrow', weekend: 'This weekend' };

export default function EventChips({ filters: { day, area }, onChange }) {
    const [isPicking, setPicking] = useState(false);

    function handlePick(date) {
        onChange({ day: date && { date } });
        setPicking(false);
    }

    return (
        <ChipRow>
            {Object.entries(TIMES).map(([when, title]) => (
                <Chip
                    key={when}
                    title={title}
                    selected={day?.when === when}
                    onPress={() => onChange({ day: day?.when === when ? undefined : { when } })}
                />
            ))}
            <Chip
                icon={Calendar}
                title={day?.date ? formatDate(day.date) : 'Pick a day'}
                selected={Boolean(day?.date)}
                onPress={() => setPicking(true)}
            />
            <AreaChip area={area} onChange={onChange} />
            <Sheet visible={isPicking} title="What's on" onClose={() => setPicking(false)}>
                <DayChoice chosen={day?.date} onPick={handlePick} />
            </Sheet>
        </ChipRow>
    );
}

function DayChoice({ chosen, onPick }) {
    const [date, setDate] = useState(chosen ?? phoneToday());
    return (
        <>
            <DayField value={date} onChange={setDate} />
            <Button title="Show events" onPress={() => onPick(date)} />
            {chosen && <Button variant="link" title="Any day" onPress={() => onPick(undefined)} />}
        </>
    );
}
