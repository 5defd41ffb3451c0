import { PLAN_DAYS_AHEAD } from '@city-plans/rules/social/schemas.js';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { useGoingDates, useSetGoing } from '../../hooks/useMarks';
import { addDays, formatDay, phoneToday } from '../../utils/time';
import Button from '../Button';
import ChoiceField from '../ChoiceField';
import DateField from '../DateField';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import Text from '../Text';

const QUICK_DAYS = 6;

/** The days on which a place can be visited or an offer runs. */
function daysOf({ venueToday, today = venueToday ?? phoneToday(), startsLocal, endsLocal }) {
    const start = startsLocal?.slice(0, 10);
    const first = start > today ? start : today;
    const last = endsLocal?.slice(0, 10) ?? addDays(today, PLAN_DAYS_AHEAD);
    const quick = Array.from({ length: QUICK_DAYS }, (_, index) => addDays(first, index)).filter((day) => day <= last);
    return { today, first, last, quick };
}

export default function GoingSheet({ target, onClose }) {
    return (
        <Sheet title="When are you going?" onClose={onClose}>
            <DayChoice target={target} onDone={onClose} />
        </Sheet>
    );
}

function DayChoice({ target, onDone }) {
    const { user } = useSession();
    const marked = useGoingDates(target.id);
    const { today, first, last, quick } = daysOf(target);
    const [date, setDate] = useState(quick.find((day) => !marked.includes(day)) ?? first);
    const { mutate, isPending, variables } = useSetGoing(target.id);

    const removeButton = (day) => (
        <Button
            variant="link"
            title="Not going"
            label={`Not going ${formatDay(day, today)}`}
            disabled={isPending}
            onPress={() =>
                mutate({ isGoing: false, date: day }, { onSuccess: marked.length === 1 ? onDone : undefined })
            }
        />
    );

    return (
        <>
            {marked.map((day) => (
                <ListRow
                    key={day}
                    icon={CalendarCheck}
                    title={formatDay(day, today)}
                    subtitle="You're going"
                    right={removeButton(day)}
                />
            ))}
            <ChoiceField
                options={quick.map((day) => ({ value: day, label: formatDay(day, today) }))}
                value={date}
                onChange={setDate}
            />
            <DateField label="Or another day" value={date} onChange={setDate} min={first} max={last} />
            <Button
                title={date ? `I'm going · ${formatDay(date, today)}` : 'Choose a day'}
                disabled={!date || marked.includes(date)}
                busy={isPending && variables.isGoing}
                onPress={() => mutate({ isGoing: true, date }, { onSuccess: onDone })}
            />
            <Text variant="caption" center>
                {user?.isPrivate ? 'Only your followers see this.' : 'Anyone can see this.'} It does not book anything.
            </Text>
        </>
    );
}
