import { DAYS_AHEAD, MAX_PARTY, USUAL_PARTY } from '@city-plans/rules/reservations/limits.js';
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
    const [draft, setDraft] = useState(table ?? { partySize: USUAL_PARTY, ...nextDinner() });
    return (
        <>
            <Stepper
                label="Party"
                max={MAX_PARTY}
                value={draft.partySize}
                onChange={(partySize) => setDraft({ ...draft, partySize })}
            />
            <MomentField value={draft} onChange={setDraft} daysAhead={DAYS_AHEAD} />
            <Button title="Show free tables" onPress={() => onChange(draft)} />
            {table && <Button variant="link" title="Show all places" onPress={() => onChange(undefined)} />}
        </>
    );
}
