import { MAX_SEATS } from '@city-plans/rules/reservations/limits.js';
import { diningTable } from '@city-plans/rules/reservations/schemas.js';
import { useFormikContext } from 'formik';
import Button from '../Button';
import Form from '../Form';
import FormField from '../FormField';
import Stepper from '../Stepper';
import SubmitButton from '../SubmitButton';

const FIRST_TABLES = { count: 1, minSeats: 1, maxSeats: 2 };

function SeatFields() {
    const { values } = useFormikContext();
    return (
        <>
            <FormField name="maxSeats" as={Stepper} label="Most guests" min={values.minSeats} max={MAX_SEATS} />
            <FormField
                name="minSeats"
                as={Stepper}
                label="Fewest guests"
                hint="Smaller parties can't book it."
                max={values.maxSeats}
            />
        </>
    );
}

export function NewTablesForm({ most, onAdd }) {
    return (
        <Form initialValues={FIRST_TABLES} schema={diningTable.omit(['name'])} onSubmit={onAdd} guard={false}>
            <FormField name="count" as={Stepper} label="How many" max={most} />
            <SeatFields />
            <SubmitButton title="Add" />
        </Form>
    );
}

export function EditTableForm({ table, onSave, onRemove }) {
    return (
        <Form initialValues={table} schema={diningTable} onSubmit={onSave}>
            <FormField name="name" label="Table name" last />
            <SeatFields />
            <SubmitButton title="Done" />
            <Button title="Remove table" variant="danger" onPress={onRemove} />
        </Form>
    );
}
