import { menuTitle } from '@city-plans/rules/menus/schemas.js';
import Button from '../../Button';
import Form from '../../Form';
import FormField from '../../FormField';
import Sheet from '../../Sheet';
import SubmitButton from '../../SubmitButton';

/** Names or renames a menu or a section. With `onDelete`, it offers that too. */
export default function NameSheet({ title, name, placeholder, onSave, deleteTitle, onDelete, onClose }) {
    return (
        <Sheet title={title} onClose={onClose}>
            <Form
                initialValues={{ name: name ?? '' }}
                schema={menuTitle}
                onSubmit={(values) => onSave(values).then(onClose)}
            >
                <FormField name="name" label="Name" placeholder={placeholder} last />
                <SubmitButton title="Save" />
            </Form>
            {onDelete && <Button variant="danger" title={deleteTitle} onPress={onDelete} />}
        </Sheet>
    );
}
