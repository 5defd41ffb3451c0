import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import ActionBar from '../components/ActionBar';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import EditorRow from '../components/menus/editor/EditorRow';
import NameSheet from '../components/menus/editor/NameSheet';
import OwnMenu from '../components/menus/editor/OwnMenu';
import MenuList from '../components/menus/MenuList';
import Note from '../components/Note';
import Screen from '../components/Screen';
import { useConfirm } from '../context/DialogContext';
import { useMenuEditing } from '../hooks/useMenus';
import { layout } from '../styles';
import { countItems, toMenuRows } from '../utils/menus';
import { countOf } from '../utils/words';

export default function EditMenuScreen({ navigation, route }) {
    const { venueId, menuId } = route.params;
    const editing = useMenuEditing(venueId);
    return (
        <OwnMenu venueId={venueId} menuId={menuId}>
            {(menu) => <MenuEditor navigation={navigation} venueId={venueId} menu={menu} editing={editing} />}
        </OwnMenu>
    );
}

function MenuEditor({ navigation, venueId, menu, editing }) {
    const confirm = useConfirm();
    const [sheet, setSheet] = useState(null);
    const [isOrdering, setOrdering] = useState(false);
    const rows = useMemo(() => toMenuRows(menu.sections), [menu]);
    const count = countItems(menu.sections);

    const closeSheet = () => setSheet(null);
    const editItem = (params) => navigation.navigate('EditMenuItem', { venueId, menuId: menu.id, ...params });

    /** `kind` is 'Menu' or 'Section', as in the names of the changes. */
    function openSettings(kind, { id, name }, itemCount, onDeleted) {
        const noun = kind.toLowerCase();
        async function handleDelete() {
            const message = `Its ${countOf(itemCount, 'item')} will be deleted with it.`;
            const question = { title: `Delete this ${noun}?`, message, confirmLabel: 'Delete', destructive: true };
            if (itemCount === 0 || (await confirm(question)))
                editing.change(`delete${kind}`, { id }, { onSuccess: onDeleted });
        }
        const onSave = (values) => editing.save(`rename${kind}`, { id, ...values });
        setSheet({ title: `Edit ${noun}`, name, onSave, deleteTitle: `Delete ${noun}`, onDelete: handleDelete });
    }

    function handleAddSection() {
        const onSave = (values) => editing.save('addSection', { id: menu.id, ...values });
        setSheet({ title: 'New section', placeholder: 'Starters, Red wine…', onSave });
    }

    const tools = !isOrdering && (
        <View style={layout.row}>
            {rows.length > 2 && <IconButton icon={ArrowUpDown} label="Reorder" onPress={() => setOrdering(true)} />}
            <IconButton
                icon={Pencil}
                label="Rename or delete this menu"
                onPress={() => openSettings('Menu', menu, count, () => navigation.popTo('EditMenus', { venueId }))}
            />
        </View>
    );
    const footer = isOrdering ? (
        <ActionBar>
            <Button title="Done" onPress={() => setOrdering(false)} />
        </ActionBar>
    ) : (
        <ActionBar row>
            <Button small variant="secondary" title="Add section" onPress={handleAddSection} style={layout.fill} />
            <Button
                small
                title="Add item"
                disabled={menu.sections.length === 0}
                onPress={() => editItem({ sectionId: menu.sections.at(-1).id })}
                style={layout.fill}
            />
        </ActionBar>
    );
    const rowProps = {
        menu,
        editing,
        isOrdering,
        onEditItem: editItem,
        onEditSection: (section) => openSettings('Section', section, section.items.length, closeSheet),
    };

    return (
        <Screen title={menu.name} subtitle={countOf(count, 'item')} right={tools} footer={footer} scroll={false}>
            <MenuList
                rows={rows}
                renderItem={({ item: row }) => <EditorRow row={row} {...rowProps} />}
                ListHeaderComponent={isOrdering ? <Note>Hold an arrow to move all the way.</Note> : null}
                ListFooterComponent={
                    count === 0 ? (
                        <EmptyState
                            compact
                            title="No items yet"
                            message="Add a section such as Starters, then its items."
                        />
                    ) : null
                }
            />
            {sheet && <NameSheet {...sheet} onClose={closeSheet} />}
        </Screen>
    );
}
