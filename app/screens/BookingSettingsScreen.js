import {
    MAX_ARRIVALS,
    MAX_LAST_SLOT_MINUTES,
    SLOT_MINUTES,
    STAY_MINUTES,
} from '@city-plans/rules/reservations/limits.js';
import { bookingSettings } from '@city-plans/rules/reservations/schemas.js';
import ActionBar from '../components/ActionBar';
import Form from '../components/Form';
import FormField from '../components/FormField';
import Note from '../components/Note';
import Panel from '../components/Panel';
import QueryState from '../components/QueryState';
import TablesField from '../components/reservations/TablesField';
import Screen from '../components/Screen';
import Stepper from '../components/Stepper';
import SubmitButton from '../components/SubmitButton';
import SwitchRow from '../components/SwitchRow';
import { useBookingSettings, useSaveBookingSettings } from '../hooks/useVenueBookings';

const TITLE = 'Booking settings';
const FIRST_ARRIVALS_LIMIT = 12;

const inMinutes = (minutes) => `${minutes} min`;

export default function BookingSettingsScreen({ route }) {
    const { venueId } = route.params;
    const query = useBookingSettings(venueId);
    const { mutateAsync: save } = useSaveBookingSettings(venueId);

    if (!query.data) {
        return (
            <Screen title={TITLE}>
                <QueryState query={query} />
            </Screen>
        );
    }

    const { venue, hasHours, ...settings } = query.data;
    const saveBar = (
        <ActionBar>
            <SubmitButton title="Save" />
        </ActionBar>
    );

    async function handleSubmit(values, { resetForm }) {
        const saved = await save(values);
        resetForm({ values: { ...values, tables: saved.tables } });
    }

    return (
        <Form initialValues={settings} schema={bookingSettings} onSubmit={handleSubmit}>
            {({ values, dirty, setFieldValue }) => (
                <Screen title={TITLE} subtitle={venue.name} footer={dirty && saveBar}>
                    {!hasHours && (
                        <Note tone="warning">Add your opening hours first: times to book come from them.</Note>
                    )}
                    <Panel>
                        <FormField
                            name="enabled"
                            as={SwitchRow}
                            label="Take reservations"
                            hint="Switching this off keeps the bookings that you have."
                        />
                        <FormField
                            name="instant"
                            as={SwitchRow}
                            label="Confirm instantly"
                            hint="When off, you accept or decline each request."
                        />
                        {values.instant && values.tables.length === 0 && !values.maxArrivals && (
                            <Note tone="warning">With no tables and no limit, every request will be confirmed.</Note>
                        )}
                    </Panel>
                    <FormField name="tables" as={TablesField} />
                    <Panel>
                        <FormField
                            name="stayMinutes"
                            as={Stepper}
                            label="Stay time"
                            hint="How long a new booking holds its table."
                            {...STAY_MINUTES}
                            step={15}
                            format={inMinutes}
                        />
                        <FormField
                            name="lastSlotMinutes"
                            as={Stepper}
                            label="Last slot"
                            hint="How long before you close, or the kitchen does."
                            min={0}
                            max={MAX_LAST_SLOT_MINUTES}
                            step={SLOT_MINUTES}
                            format={inMinutes}
                        />
                        <SwitchRow
                            label="Limit arrivals"
                            hint="Spreads guests out, so that the kitchen keeps up."
                            value={values.maxArrivals !== null}
                            onChange={(isOn) => setFieldValue('maxArrivals', isOn ? FIRST_ARRIVALS_LIMIT : null)}
                        />
                        {values.maxArrivals !== null && (
                            <FormField name="maxArrivals" as={Stepper} label="Guests per slot" max={MAX_ARRIVALS} />
                        )}
                    </Panel>
                </Screen>
            )}
        </Form>
    );
}
