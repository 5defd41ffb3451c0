import { MAX_TABLES } from '@city-plans/rules/reservations/limits.js';
import { groupBySize, withMoreTables } from '@city-plans/rules/reservations/tables.js';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles';
import { countOf } from '../../utils/words';
import Button from '../Button';
import Chip from '../Chip';
import FieldFrame from '../FieldFrame';
import Panel from '../Panel';
import SectionHeading from '../SectionHeading';
import Sheet from '../Sheet';
import Stepper from '../Stepper';
import Text from '../Text';
import { EditTableForm, NewTablesForm } from './TableForms';

const sizeOf = ({ minSeats, maxSeats }) => (minSeats === maxSeats ? `${minSeats}` : `${minSeats}–${maxSeats}`);

function summaryOf(tables) {
    if (tables.length === 0) return 'With no tables, guests can ask for any time. Add yours, and full times grey out.';
    const seats = tables.reduce((total, { maxSeats }) => total + maxSeats, 0);
    return `${countOf(tables.length, 'table')}, ${countOf(seats, 'seat')}. Tap one to rename, resize or remove it.`;
}

/** A venue's tables, by size. */
export default function TablesField({ value: tables, onChange, error }) {
    const [isAdding, setAdding] = useState(false);
    const [edited, setEdited] = useState(null);
    const room = MAX_TABLES - tables.length;
    const without = (table) => tables.filter((other) => other !== table);

    function closeWith(next) {
        onChange(next);
        setAdding(false);
        setEdited(null);
    }

    const handleCount = (group, count) =>
        onChange(count > group.length ? withMoreTables(tables, 1, group[0]) : without(group[group.length - 1]));

    return (
        <FieldFrame error={error}>
            <Panel>
                <SectionHeading title="Tables" />
                <Text variant="meta">{summaryOf(tables)}</Text>
                {groupBySize(tables).map((group) => (
                    <View key={sizeOf(group[0])} style={layout.tight}>
                        <Stepper
                            label={`Tables for ${sizeOf(group[0])}`}
                            value={group.length}
                            min={0}
                            max={group.length + room}
                            onChange={(count) => handleCount(group, count)}
                        />
                        <View style={layout.wrap}>
                            {group.map((table) => (
                                <Chip
                                    key={tables.indexOf(table)}
                                    title={table.name}
                                    label={`Table ${table.name}`}
                                    onPress={() => setEdited(table)}
                                />
                            ))}
                        </View>
                    </View>
                ))}
                <Button
                    title="Add tables"
                    icon={Plus}
                    variant="secondary"
                    small
                    disabled={room === 0}
                    onPress={() => setAdding(true)}
                />
            </Panel>
            <Sheet visible={isAdding} title="Add tables" onClose={() => setAdding(false)}>
                <NewTablesForm
                    most={room}
                    onAdd={({ count, ...size }) => closeWith(withMoreTables(tables, count, size))}
                />
            </Sheet>
            {edited && (
                <Sheet title={`Table ${edited.name}`} onClose={() => setEdited(null)}>
                    <EditTableForm
                        table={edited}
                        onSave={(saved) => closeWith(tables.map((table) => (table === edited ? saved : table)))}
                        onRemove={() => closeWith(without(edited))}
                    />
                </Sheet>
            )}
        </FieldFrame>
    );
}
