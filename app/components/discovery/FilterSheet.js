import { useState } from 'react';
import { View } from 'react-native';
import { useCity } from '../../context/CityContext';
import { layout } from '../../styles';
import Button from '../Button';
import ChoiceField from '../ChoiceField';
import Sheet from '../Sheet';
import SheetFooter from '../SheetFooter';
import SwitchRow from '../SwitchRow';
import { CHOICES, NO_REFINEMENTS, priceOptions, SWITCHES } from './filters';
import MomentField, { nextDinner } from './MomentField';

const ANY = '';

export default function FilterSheet({ filters, onChange, onClose }) {
    function handleApply(changes) {
        onChange(changes);
        onClose();
    }
    return (
        <Sheet title="Sort and filter" onClose={onClose}>
            <Refinements filters={filters} onApply={handleApply} />
        </Sheet>
    );
}

function Refinements({ filters, onApply }) {
    const { city } = useCity();
    const [draft, setDraft] = useState(filters);
    const set = (name) => (value) => setDraft((current) => ({ ...current, [name]: value || undefined }));

    return (
        <>
            <View style={layout.stack}>
                {Object.entries(CHOICES).map(([name, { label, any = 'Any', options }]) => (
                    <ChoiceField
                        key={name}
                        label={label}
                        options={[{ value: ANY, label: any }, ...options]}
                        value={draft[name] ?? ANY}
                        onChange={set(name)}
                    />
                ))}
                <ChoiceField
                    label="Price"
                    multiple
                    options={priceOptions(city)}
                    value={draft.price ?? []}
                    onChange={set('price')}
                />
                {Object.entries(SWITCHES).map(([name, label]) => (
                    <SwitchRow key={name} label={label} value={Boolean(draft[name])} onChange={set(name)} />
                ))}
                <SwitchRow
                    label="Open at a set time"
                    value={Boolean(draft.openAt)}
                    onChange={(isOn) => set('openAt')(isOn && nextDinner())}
                />
                {draft.openAt && <MomentField value={draft.openAt} onChange={set('openAt')} />}
            </View>
            <SheetFooter>
                <View style={layout.row}>
                    <Button variant="secondary" title="Clear" onPress={() => onApply(NO_REFINEMENTS)} />
                    <Button
                        title="Show places"
                        onPress={() => onApply(draft.openAt ? { ...draft, openNow: undefined } : draft)}
                        style={layout.fill}
                    />
                </View>
            </SheetFooter>
        </>
    );
}
