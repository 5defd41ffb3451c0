import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImportConfirmation, useImportPreview } from '../../../hooks/useMenus';
import { layout, space } from '../../../styles';
import { countItems, toMenuRows } from '../../../utils/menus';
import { countOf } from '../../../utils/words';
import ActionBar from '../../ActionBar';
import Button from '../../Button';
import EmptyState from '../../EmptyState';
import Note from '../../Note';
import QueryState from '../../QueryState';
import Screen from '../../Screen';
import SectionHeading from '../../SectionHeading';
import MenuList from '../MenuList';
import ColumnRoles from './ColumnRoles';
import ProblemRows from './ProblemRows';
import SaveImportSheet from './SaveImportSheet';

const REFUSALS = ['unreadable_file', 'too_large', 'too_many_rows'];

/** The screen that shows how a picked `file` reads, and saves it once confirmed. `onSaved` gets the menu's id. */
export default function ImportPreview({ venueId, file, onPickAgain, onSaved }) {
    const [roles, setRoles] = useState({});
    const [isSaving, setSaving] = useState(false);
    const query = useImportPreview(venueId, file, roles);
    const confirmation = useImportConfirmation(venueId);
    const preview = query.data;
    const rows = useMemo(() => toMenuRows(preview?.sections ?? []), [preview]);
    const frame = { title: 'Check the import', subtitle: file.name };

    if (!preview) {
        return (
            <Screen {...frame}>
                {REFUSALS.includes(query.error?.code) ? (
                    <EmptyState
                        icon={FileX}
                        title="We can't read this file"
                        message={query.error.message}
                        action="Choose another file"
                        onAction={onPickAgain}
                    />
                ) : (
                    <QueryState query={query} />
                )}
            </Screen>
        );
    }

    async function handleSave({ name, menuId }) {
        const menus = await confirmation.mutateAsync({ file, roles, name, menuId });
        onSaved(menuId || menus.items.at(-1).id);
    }

    const count = countItems(preview.sections);
    const header = (
        <View style={layout.stack}>
            <Note>{`${countOf(count, 'item')} found. Nothing is saved until you confirm.`}</Note>
            <ProblemRows problems={preview.problems} />
            <SectionHeading title="Columns" action="Change file" onAction={onPickAgain} />
            <ColumnRoles columns={preview.columns} onChange={(changed) => setRoles({ ...roles, ...changed })} />
            {preview.notes.map((note) => (
                <Note key={note}>{note}</Note>
            ))}
        </View>
    );
    const footer = (
        <ActionBar>
            <Button
                title={`Import ${countOf(count, 'item')}`}
                busy={query.isPlaceholderData}
                disabled={count === 0}
                onPress={() => setSaving(true)}
            />
        </ActionBar>
    );

    return (
        <Screen {...frame} scroll={false} footer={footer}>
            <MenuList
                rows={rows}
                currency={preview.currency}
                ListHeaderComponent={header}
                ListHeaderComponentStyle={styles.header}
            />
            {isSaving && <SaveImportSheet venueId={venueId} onSave={handleSave} onClose={() => setSaving(false)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { paddingVertical: space.sm },
});
