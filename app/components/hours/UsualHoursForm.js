import { hoursFromWeek } from '@city-plans/rules/hours/schedule.js';
import { usualHours } from '@city-plans/rules/hours/schemas.js';
import { useHoursChanges } from '../../hooks/useHours';
import ActionBar from '../ActionBar';
import Button from '../Button';
import Form from '../Form';
import Note from '../Note';
import Screen from '../Screen';
import SubmitButton from '../SubmitButton';
import SwitchRow from '../SwitchRow';
import WeekField from './WeekField';

const hasImportedRules = ({ schedule, hours }) =>
    Boolean(schedule?.week && (schedule.seasons || schedule.holidays || schedule.note || !hours));

/** The hours screen around the usual week. `children` follow it, and save by themselves. */
export default function UsualHoursForm({ venue, children }) {
    const { saveUsualHours } = useHoursChanges(venue.id);
    const saved = { hours: hoursFromWeek(venue.schedule?.week), kitchenHours: hoursFromWeek(venue.schedule?.kitchen) };

    const saveBar = (
        <ActionBar>
            <SubmitButton title="Save hours" />
        </ActionBar>
    );

    return (
        <Form initialValues={saved} enableReinitialize schema={usualHours} onSubmit={saveUsualHours}>
            {({ values, dirty, setFieldValue, setValues }) => (
                <Screen title="Opening hours" subtitle={venue.name} footer={dirty && saveBar}>
                    {hasImportedRules(venue) && (
                        <Note>
                            These hours came from OpenStreetMap, with details such as seasons or holidays that are not
                            shown here. Saving your own week replaces them.
                        </Note>
                    )}
                    {!values.hours && (
                        <Note tone="warning">With no hours, guests see "Hours unknown" and cannot reserve.</Note>
                    )}
                    <WeekField name="hours" label="Usual week" />
                    {children}
                    {values.hours && (
                        <SwitchRow
                            label="The kitchen has its own hours"
                            hint="Table bookings then follow the kitchen."
                            value={values.kitchenHours !== null}
                            onChange={(isOn) =>
                                setFieldValue('kitchenHours', isOn ? (saved.kitchenHours ?? values.hours) : null)
                            }
                        />
                    )}
                    {values.kitchenHours && <WeekField name="kitchenHours" label="Kitchen" />}
                    {values.hours && (
                        <Button
                            title="We have no regular hours"
                            variant="link"
                            onPress={() => setValues({ hours: null, kitchenHours: null })}
                        />
                    )}
                </Screen>
            )}
        </Form>
    );
}
