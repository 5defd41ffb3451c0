import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import IconButton from '../components/IconButton';
import ItemForm from '../components/menus/editor/ItemForm';
import OwnMenu from '../components/menus/editor/OwnMenu';
import { useConfirm } from '../context/DialogContext';
import { useMenuEditing } from '../hooks/useMenus';

/** Edits the item `itemId`, or adds one to `sectionId`. */
export default function EditMenuItemScreen({ navigation, route }) {
    const { venueId, menuId, sectionId, itemId } = route.params;
    const confirm = useConfirm();
    const { change, save } = useMenuEditing(venueId);
    const [isDeleting, setDeleting] = useState(false);
    const leave = () => navigation.popTo('EditMenu', { venueId, menuId });

    async function handleDelete({ id, name }) {
        if (!(await confirm({ title: `Delete ${name}?`, confirmLabel: 'Delete', destructive: true }))) return;
        setDeleting(true);
        change('deleteItem', { id }, { onSuccess: leave, onError: () => setDeleting(false) });
    }

    function renderForm(menu) {
        const section = menu.sections.find(({ items }) => items.some(({ id }) => id === itemId));
        const item = section?.items.find(({ id }) => id === itemId);
        const handleSave = (values) =>
            save(item ? 'editItem' : 'addItem', { ...values, id: item?.id ?? values.sectionId }).then(leave);
        return (
            <ItemForm
                menu={menu}
                sectionId={section?.id ?? sectionId ?? menu.sections[0]?.id}
                item={item}
                guard={!isDeleting}
                onSave={handleSave}
                right={
                    item && (
                        <IconButton
                            icon={Trash2}
                            label="Delete item"
                            color="danger"
                            onPress={() => handleDelete(item)}
                        />
                    )
                }
            />
        );
    }

    return (
        <OwnMenu venueId={venueId} menuId={menuId}>
            {renderForm}
        </OwnMenu>
    );
}
