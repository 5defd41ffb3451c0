import { menuTitle } from '@city-plans/rules/menus/schemas.js';
import { useMenus } from '../../../hooks/useMenus';
import { countItems } from '../../../utils/menus';
import { countOf } from '../../../utils/words';
import ChoiceField from '../../ChoiceField';
import Form from '../../Form';
import FormField from '../../FormField';
import Note from '../../Note';
import Sheet from '../../Sheet';
import SubmitButton from '../../SubmitButton';

/** Asks where an import goes. `onSave` gets `{name, menuId}`; a blank `menuId` means a new menu. */
export default function SaveImportSheet({ venueId, onSave, onClose }) {
    const menus = useMenus(venueId).data?.items ?? [];
    const targets = [
        { value: '', label: 'A new menu' },
        ...menus.map(({ id, name }) => ({ value: id, label: `Replace ${name}` })),
    ];

    function renderFields({ values, setValues }) {
        const replaced = menus.find(({ id }) => id === values.menuId);
        const handleTarget = (menuId) => setValues({ menuId, name: menus.find(({ id }) => id === menuId)?.name ?? '' });
        return (
            <>
                {menus.length > 0 && (
                    <ChoiceField label="Save as" options={targets} value={values.menuId} onChange={handleTarget} />
                )}
                {replaced ? (
                    <Note tone="warning">
                        {`This replaces its ${countOf(countItems(replaced.sections), 'item')}, with their allergens. An item that keeps its name keeps its photo.`}
                    </Note>
                ) : (
                    <FormField name="name" label="Menu name" placeholder="Food, Drinks, Lunch…" last />
                )}
                <SubmitButton title={replaced ? 'Replace menu' : 'Save menu'} />
            </>
        );
    }

    return (
        <Sheet title="Save this menu" onClose={onClose}>
            <Form
                initialValues={{ name: menus.length === 0 ? 'Menu' : '', menuId: '' }}
                schema={menuTitle}
                guard={false}
                onSubmit={onSave}
            >
                {renderFields}
            </Form>
        </Sheet>
    );
}
