import { MAX_CUISINES } from '@city-plans/rules/venues/schemas.js';
import { useState } from 'react';
import { COMMON_CUISINES } from '../../constants/places';
import { cuisineName } from '../../utils/places';
import Button from '../Button';
import ChoiceField from '../ChoiceField';
import FieldFrame from '../FieldFrame';
import TextField from '../TextField';

export default function CuisinesField({ value, onChange, error }) {
    const [typed, setTyped] = useState('');
    const other = typed.trim().toLowerCase();
    const options = [...new Set([...COMMON_CUISINES, ...value])].map((cuisine) => ({
        value: cuisine,
        label: cuisineName(cuisine),
    }));

    function handleAdd() {
        if (other && !value.includes(other)) onChange([...value, other]);
        setTyped('');
    }

    return (
        <FieldFrame error={error} hint={`Up to ${MAX_CUISINES}. The first that you choose shows on your card.`}>
            <ChoiceField label="Cuisines" options={options} value={value} onChange={onChange} multiple />
            <TextField
                label="Another cuisine"
                hideLabel
                placeholder="Another cuisine"
                maxLength={40}
                value={typed}
                onChangeText={setTyped}
                onSubmitEditing={handleAdd}
                right={other ? <Button title="Add" variant="link" onPress={handleAdd} /> : null}
            />
        </FieldFrame>
    );
}
