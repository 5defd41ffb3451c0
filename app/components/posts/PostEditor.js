import { fromPostForm, postFormSchema, toPostForm } from '@city-plans/rules/posts/form.js';
import { useRef } from 'react';
import { useConfirm } from '../../context/DialogContext';
import { useSavePost } from '../../hooks/usePosts';
import ApiError from '../../services/ApiError';
import ActionBar from '../ActionBar';
import Button from '../Button';
import Form from '../Form';
import FormField from '../FormField';
import PhotoField from '../media/PhotoField';
import Screen from '../Screen';
import SubmitButton from '../SubmitButton';
import MarkupField from './MarkupField';
import PostTimeFields from './PostTimeFields';
import TicketTypeFields from './TicketTypeFields';

const NEW_TIME_QUESTION = {
    title: 'Change the time?',
    message: 'Everyone with a ticket will be told, and their tickets stay valid.',
    confirmLabel: 'Change and tell them',
    cancelLabel: 'Keep editing',
};

/** The whole screen for a post, which is new when it has no `id`. */
export default function PostEditor({ post, place, onSaved }) {
    const save = useSavePost(post.id);
    const confirm = useConfirm();
    // The post is refetched while this is open, and the form must not see that as a change.
    const initialValues = useRef(toPostForm(post)).current;
    const keepsDraft = useRef(false);
    const isDraft = initialValues.status === 'draft';

    async function handleSubmit(values) {
        const isMoved = ['startsLocal', 'endsLocal'].some((name) => values[name] !== initialValues[name]);
        if (isMoved && post.ticketTypes.some((type) => type.sold > 0) && !(await confirm(NEW_TIME_QUESTION))) {
            throw new ApiError({ code: 'dismissed' });
        }
        const status = isDraft ? (keepsDraft.current ? 'draft' : 'published') : undefined;
        onSaved(await save.mutateAsync({ ...fromPostForm(values), venueId: place.id, status }));
    }

    return (
        <Form initialValues={initialValues} schema={postFormSchema} onSubmit={handleSubmit}>
            {({ submitForm, isSubmitting }) => {
                function submit(asDraft) {
                    keepsDraft.current = asDraft;
                    submitForm();
                }
                const footer = (
                    <ActionBar>
                        <SubmitButton title={isDraft ? 'Publish' : 'Save changes'} onPress={() => submit(false)} />
                    </ActionBar>
                );
                const saveDraft = (
                    <Button variant="link" title="Save draft" disabled={isSubmitting} onPress={() => submit(true)} />
                );
                return (
                    <Screen
                        title={`${post.id ? 'Edit' : 'New'} ${post.kind}`}
                        subtitle={place.name}
                        right={isDraft && saveDraft}
                        footer={footer}
                    >
                        <FormField name="title" label="Title" />
                        <FormField name="cover" as={PhotoField} label="Picture" max={1} />
                        <PostTimeFields today={place.today} />
                        <FormField name="body" as={MarkupField} label="Description" />
                        {post.kind === 'event' && <TicketTypeFields currency={place.currency} />}
                    </Screen>
                );
            }}
        </Form>
    );
}
