import { hoursForDays } from '@city-plans/rules/hours/schemas.js';
import { WEEKDAY_NAMES, WEEKDAYS } from '@city-plans/rules/hours/wallClock.js';
import Form from '../Form';
import FormField from '../FormField';
import Sheet from '../Sheet';
import SheetFooter from '../SheetFooter';
import SubmitButton from '../SubmitButton';
import OpeningsField, { FIRST_OPENING } from './OpeningsField';
import WeekdaysField from './WeekdaysField';

/** Edits one day of a week of `hours`, and copies it to any other days that are ticked. */
export default function DaySheet({ hours, day, onChange, onClose }) {
    const isBlankWeek = WEEKDAYS.every((other) => !hours[other]?.length);
    const pairs = isBlankWeek ? [FIRST_OPENING] : (hours[day] ?? []);

    function handleSubmit(values) {
        const sorted = [...values.pairs].sort(([a], [b]) => a.localeCompare(b));
        onChange({ ...hours, ...Object.fromEntries(values.days.map((chosen) => [chosen, sorted])) });
        onClose();
    }

    return (
        <Sheet title={WEEKDAY_NAMES[WEEKDAYS.indexOf(day)]} onClose={onClose}>
            <Form initialValues={{ days: [day], pairs }} schema={hoursForDays} onSubmit={handleSubmit}>
                {({ errors }) => (
                    <>
                        <FormField name="pairs" as={OpeningsField} error={errors.pairs} />
                        <FormField name="days" as={WeekdaysField} label="Use these hours on" />
                        <SheetFooter>
                            <SubmitButton title="Done" />
                        </SheetFooter>
                    </>
                )}
            </Form>
        </Sheet>
    );
}
