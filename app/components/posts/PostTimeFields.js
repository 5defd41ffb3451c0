import { ASSUMED_EVENT_HOURS } from '@city-plans/rules/posts/schemas.js';
import { useFormikContext } from 'formik';
import { addDays, wallClock } from '../../utils/time';
import FormField from '../FormField';
import DateTimeField from './DateTimeField';

const addMinutes = (local, minutes) => wallClock(local).add(minutes, 'minute').format('YYYY-MM-DDTHH:mm');

export default function PostTimeFields({ today }) {
    const { values, setValues } = useFormikContext();
    const { kind, startsLocal, endsLocal } = values;
    const isEvent = kind === 'event';

    // An event that is moved keeps its length.
    function handleStart(start) {
        const keepsLength = isEvent && endsLocal;
        const end = keepsLength
            ? addMinutes(endsLocal, wallClock(start).diff(wallClock(startsLocal), 'minute'))
            : endsLocal;
        setValues({ ...values, startsLocal: start, endsLocal: end });
    }

    const weekLater = `${addDays(startsLocal ?? today, 7)}T23:59`;
    return (
        <>
            <FormField
                name="startsLocal"
                as={DateTimeField}
                label="Start"
                switchLabel={isEvent ? null : 'Starts on a set date'}
                suggestion={`${addDays(today, 1)}T12:00`}
                onChange={handleStart}
                hint={startsLocal && "In the venue's own time."}
            />
            <FormField
                name="endsLocal"
                as={DateTimeField}
                label="End"
                switchLabel={isEvent ? 'Has an end time' : 'Ends on a set date'}
                suggestion={isEvent ? addMinutes(startsLocal, 180) : weekLater}
                hint={isEvent && !endsLocal && `Without one, sales stop ${ASSUMED_EVENT_HOURS} hours after the start.`}
            />
        </>
    );
}
