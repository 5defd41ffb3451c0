import { COLUMN_ROLE_LABELS } from '@city-plans/rules/menus/constants.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../../styles';
import { joinFacts } from '../../../utils/words';
import Chip from '../../Chip';
import ChoiceField from '../../ChoiceField';
import Panel from '../../Panel';
import Sheet from '../../Sheet';
import Text from '../../Text';

const ROLE_OPTIONS = Object.entries(COLUMN_ROLE_LABELS).map(([value, label]) => ({ value, label }));
const ONE_A_SHEET = ['name', 'section'];

const sheetOf = ({ key }) => key.split('.')[0];
const titleOf = ({ key, header, sheet }) => joinFacts(sheet, header || `Column ${Number(key.split('.')[1]) + 1}`);

/** What each column was taken for. `onChange` gets the roles that the owner changed, by key. */
export default function ColumnRoles({ columns, onChange }) {
    const [chosen, setChosen] = useState(null);

    function handleRole(role) {
        const isDisplaced = (column) =>
            ONE_A_SHEET.includes(role) && column.role === role && sheetOf(column) === sheetOf(chosen);
        const displaced = columns.filter(isDisplaced).map(({ key }) => [key, 'ignore']);
        onChange({ ...Object.fromEntries(displaced), [chosen.key]: role });
        setChosen(null);
    }

    return (
        <Panel style={layout.stack}>
            {columns.map((column) => (
                <View key={column.key} style={layout.between}>
                    <View style={layout.fill}>
                        <Text bold>{titleOf(column)}</Text>
                        <Text variant="caption" numberOfLines={1}>
                            {column.examples.join(' · ') || 'Empty'}
                        </Text>
                    </View>
                    <Chip
                        icon={ChevronDown}
                        title={COLUMN_ROLE_LABELS[column.role]}
                        label={`${titleOf(column)} column: ${COLUMN_ROLE_LABELS[column.role]}`}
                        selected={column.role !== 'ignore'}
                        onPress={() => setChosen(column)}
                    />
                </View>
            ))}
            {chosen && (
                <Sheet title={`What is in "${titleOf(chosen)}"?`} onClose={() => setChosen(null)}>
                    <ChoiceField options={ROLE_OPTIONS} value={chosen.role} onChange={handleRole} />
                </Sheet>
            )}
        </Panel>
    );
}
