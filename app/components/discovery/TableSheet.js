import { useState } from 'react';
import Button from '../Button';
import Sheet from '../Sheet';
import Stepper from '../Stepper';
import MomentField, { nextDinner } from './MomentField';

export default function TableSheet({ table, onChange, onClose }) {
    return (
        <Sheet title="Find a table" onClose={onClose}>
            <TableChoice table={table} onChange={onChange} />
        </Sheet>
    );
}

function TableChoice({ table, onChange }) {
    const [draft, setDraft] = useState(table ?? { partySize: 2, ...nextDinner() });
    return (
        <>
            <Stepper
                label="Party"
                max={20}
                value={draft.partySize}
                onChange={(partySize) => setDraft({ ...draft, partySize })}
            />
            <MomentField value={draft} onChange={setDraft} daysAhead={60} />
            <Button title="Show free tables" onPress={() => onChange(draft)} />
            {table && <Button variant="link" title="Show all places" onPress={() => onChange(undefined)} />}
        </>
    );
}
