import { COMMENT_MAX_LENGTH, newComment } from '@city-plans/rules/comments/schemas.js';
import { usePostComment } from '../../hooks/useComments';
import Form from '../Form';
import FormField from '../FormField';
import Sheet from '../Sheet';
import SubmitButton from '../SubmitButton';

export default function CommentSheet({ place, onClose }) {
    const post = usePostComment(place.id);
    return (
        <Sheet title={`Comment on ${place.name}`} onClose={onClose}>
            <Form
                initialValues={{ venueId: place.id, text: '' }}
                schema={newComment}
                onSubmit={({ text }) => post.mutateAsync(text).then(onClose)}
            >
                {({ values }) => (
                    <>
                        <FormField
                            name="text"
                            label="Your comment"
                            placeholder="Ask a question or share a tip"
                            hint={`${values.text.length} / ${COMMENT_MAX_LENGTH}`}
                            multiline
                        />
                        <SubmitButton title="Post comment" />
                    </>
                )}
            </Form>
        </Sheet>
    );
}
