import { pairsFromOpenings } from '@city-plans/rules/hours/schedule.js';
import { closure, MAX_NOTE_LENGTH, specialDay } from '@city-plans/rules/hours/schemas.js';
import { addDays } from '@city-plans/rules/hours/wallClock.js';
import { useHoursChanges } from '../../hooks/useHours';
import { formatDate } from '../../utils/time';
import DateField from '../DateField';
import Form from '../Form';
import FormField from '../FormField';
import Sheet from '../Sheet';
import SheetFooter from '../SheetFooter';
import SubmitButton from '../SubmitButton';
import OpeningsField from './OpeningsField';

/** Adds or edits a special day or a closure. A saved one is known by its first day, so that day is then fixed. */
export default function ExceptionSheet({ venue, exception, onClose }) {
    const { saveSpecialDay, saveClosure } = useHoursChanges(venue.id);
    const { kind, from = addDays(venue.today, 1), to = addDays(from, 6), openings = [] } = exception;
    const note = exception.note ?? '';
    const isNew = exception.from === undefined;

    const { title, save, ...form } =
        kind === 'special'
            ? {
                  title: isNew ? 'Special day' : formatDate(from),
                  initialValues: { date: from, hours: pairsFromOpenings(openings), note },
                  schema: specialDay,
                  save: saveSpecialDay,
              }
            : {
                  title: isNew ? 'Temporary closure' : `Closed from ${formatDate(from)}`,
                  initialValues: { from, to, note },
                  schema: closure,
                  save: saveClosure,
              };

    return (
        <Sheet title={title} onClose={onClose}>
            <Form {...form} onSubmit={(values) => save(values).then(onClose)}>
                {({ errors }) => (
                    <>
                        {kind === 'special' ? (
                            <>
                                {isNew && <FormField name="date" as={DateField} label="Date" min={venue.today} />}
                                <FormField name="hours" as={OpeningsField} error={errors.hours} />
                            </>
                        ) : (
                            <>
                                {isNew && (
                                    <FormField name="from" as={DateField} label="First day closed" min={venue.today} />
                                )}
                                <FormField name="to" as={DateField} label="Last day closed" min={venue.today} />
                            </>
                        )}
                        <FormField name="note" label="Note for guests (optional)" maxLength={MAX_NOTE_LENGTH} last />
                        <SheetFooter>
                            <SubmitButton title="Save" />
                        </SheetFooter>
                    </>
                )}
            </Form>
        </Sheet>
    );
}
