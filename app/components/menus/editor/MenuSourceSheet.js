import { menuSource } from '@city-plans/rules/menus/schemas.js';
import Upload from 'lucide-react-native/icons/upload';
import { useWrite } from '../../../hooks/useApi';
import { useMenuEditing } from '../../../hooks/useMenus';
import { pickDocument } from '../../../services/documents';
import { uploadMedia } from '../../../services/uploads';
import Button from '../../Button';
import Form from '../../Form';
import FormField from '../../FormField';
import Sheet from '../../Sheet';
import SubmitButton from '../../SubmitButton';
import Text from '../../Text';

/** Sets the venue's `menuUrl`: an uploaded PDF or photo, or a link. */
export default function MenuSourceSheet({ venueId, menuUrl, onClose }) {
    const { change, save } = useMenuEditing(venueId);
    const saveSource = (source) => save('setMenuUrl', { id: venueId, ...source }).then(onClose);
    const upload = useWrite(async () => {
        const file = await pickDocument(['application/pdf', 'image/*']);
        if (file) await saveSource({ mediaId: (await uploadMedia(file)).id });
    });
    const link = menuUrl?.startsWith('/') ? '' : (menuUrl ?? '');

    return (
        <Sheet title="Menu file or link" onClose={onClose}>
            <Button
                variant="secondary"
                icon={Upload}
                title="Upload a PDF or photo"
                busy={upload.isPending}
                onPress={upload.mutate}
            />
            <Text variant="caption" center>
                A PDF is published as it is, with its author and other details.
            </Text>
            <Form
                initialValues={{ url: link }}
                schema={menuSource}
                onSubmit={(values) => (values.url === link ? onClose() : saveSource(values))}
            >
                <FormField
                    name="url"
                    label="Or a link"
                    placeholder="https://"
                    inputMode="url"
                    autoCapitalize="none"
                    autoCorrect={false}
                    last
                />
                <SubmitButton title="Save link" />
            </Form>
            {menuUrl ? (
                <Button
                    variant="danger"
                    title={link ? 'Remove link' : 'Remove file'}
                    onPress={() => change('setMenuUrl', { id: venueId }, { onSuccess: onClose })}
                />
            ) : null}
        </Sheet>
    );
}
