import { View } from 'react-native';
import { ALLERGEN_OPTIONS, describeAllergens } from '../../../utils/menus';
import ChoiceField from '../../ChoiceField';

const STATEMENTS = [
    { value: 'unknown', label: 'Not known' },
    { value: 'none', label: 'None of the 14' },
];

/** The value is null for "not known". "None" is only ever chosen: unticking the last allergen does not say it. */
export default function AllergensField({ value, onChange }) {
    const statement = value === null ? 'unknown' : value.length === 0 && 'none';
    return (
        <View>
            <ChoiceField
                label="Allergens"
                options={STATEMENTS}
                value={statement}
                onChange={(chosen) => onChange(chosen === 'none' ? [] : null)}
            />
            <ChoiceField
                multiple
                options={ALLERGEN_OPTIONS}
                value={value ?? []}
                onChange={(chosen) => onChange(chosen.length > 0 ? chosen : null)}
                hint={`Visitors will read: ${describeAllergens(value)}.`}
            />
        </View>
    );
}
