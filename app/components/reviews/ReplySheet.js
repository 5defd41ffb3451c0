import { replyInput, REVIEW_MAX_LENGTH } from '@city-plans/rules/reviews/schemas.js';
import { useConfirm } from '../../context/DialogContext';
import { useDeleteReply, useSendReply } from '../../hooks/useReviews';
import Button from '../Button';
import Form from '../Form';
import FormField from '../FormField';
import Sheet from '../Sheet';
import SubmitButton from '../SubmitButton';
import Text from '../Text';

const REMOVE_QUESTION = { title: 'Remove your reply?', confirmLabel: 'Remove', destructive: true };

export default function ReplySheet({ review, onClose }) {
    const confirm = useConfirm();
    const send = useSendReply(review);
    const remove = useDeleteReply(review);

    async function handleRemove() {
        if (await confirm(REMOVE_QUESTION)) remove.mutate(undefined, { onSuccess: onClose });
    }

    return (
        <Sheet title={`Reply to ${review.author?.displayName ?? 'this review'}`} onClose={onClose}>
            <Text color="secondary" numberOfLines={3}>
                “{review.text}”
            </Text>
            <Form
                initialValues={{ text: review.reply?.text ?? '' }}
                schema={replyInput}
                onSubmit={(reply) => send.mutateAsync(reply).then(onClose)}
            >
                <FormField
                    name="text"
                    label="Your reply"
                    hint="Everyone who reads the review sees this."
                    multiline
                    maxLength={REVIEW_MAX_LENGTH}
                />
                <SubmitButton title="Publish reply" />
            </Form>
            {review.reply && (
                <Button variant="link" title="Remove reply" busy={remove.isPending} onPress={handleRemove} />
            )}
        </Sheet>
    );
}
