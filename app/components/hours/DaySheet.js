import { hoursForDays } from '@city-plans/rules/hours/schemas.js';
import { WEEKDAY_NAMES, WEEKDAYS } from '@city-plans/rules/hours/wallClock.js';
import { View } from 'react-native';
import { layout } from '../../styles';
import Button from '../Button';
import ChoiceField from '../ChoiceField';
import Form from '../Form';
import FormField from '../FormField';
import Sheet from '../Sheet';
import SubmitButton from '../SubmitButton';
import OpeningsField, { FIRST_OPENING } from './OpeningsField';

const DAY_OPTIONS = WEEKDAYS.map((value, index) => ({ value, label: WEEKDAY_NAMES[index].slice(0, 3) }));

const DAY_GROUPS = [
    { title: 'Every day', days: WEEKDAYS },
    { title: 'Mon – Fri', days: WEEKDAYS.slice(0, 5) },
    { title: 'Sat – Sun', days: WEEKDAYS.slice(5) },
];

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
                {({ setFieldValue, errors }) => (
                    <>
                        <FormField name="pairs" as={OpeningsField} error={errors.pairs} />
                        <View>
                            <FormField
                                name="days"
                                as={ChoiceField}
                                label="Use these hours on"
                                options={DAY_OPTIONS}
                                multiple
                            />
                            <View style={layout.wrap}>
                                {DAY_GROUPS.map(({ title, days }) => (
                                    <Button
                                        key={title}
                                        title={title}
                                        variant="link"
                                        onPress={() => setFieldValue('days', days)}
                                    />
                                ))}
                            </View>
                        </View>
                        <SubmitButton title="Done" />
                    </>
                )}
            </Form>
        </Sheet>
    );
}
