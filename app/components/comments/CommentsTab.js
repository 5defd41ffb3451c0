import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useComments } from '../../hooks/useComments';
import { layout } from '../../styles';
import Button from '../Button';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';
import CommentCard from './CommentCard';
import CommentSheet from './CommentSheet';

export default function CommentsTab({ place }) {
    const { gate } = useSession();
    const query = useComments(place.id);
    const [isWriting, setWriting] = useState(false);

    const renderComments = () =>
        query.items.length === 0 ? (
            <EmptyState
                compact
                title="No comments yet"
                message="Ask a question, or share a tip with the next visitor."
            />
        ) : (
            query.items.map((comment) => <CommentCard key={comment.id} comment={comment} place={place} />)
        );

    return (
        <View style={layout.stack}>
            <Button
                small
                variant="secondary"
                icon={MessageCircle}
                title="Write a comment"
                onPress={() => gate(() => setWriting(true))}
            />
            <QueryState query={query} compact>
                {renderComments}
            </QueryState>
            {query.hasNextPage && (
                <Button
                    variant="link"
                    title={query.isFetchNextPageError ? "Couldn't load more. Try again" : 'Show older comments'}
                    busy={query.isFetchingNextPage}
                    onPress={query.fetchNextPage}
                />
            )}
            {isWriting && <CommentSheet place={place} onClose={() => setWriting(false)} />}
        </View>
    );
}
