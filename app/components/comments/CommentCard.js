import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useSession } from '../../context/SessionContext';
import { useDeleteComment, useHideComment } from '../../hooks/useComments';
import { layout, sizes, space } from '../../styles';
import { formatAgo } from '../../utils/time';
import { joinFacts } from '../../utils/words';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import ReportButton from '../moderation/ReportButton';
import Panel from '../Panel';
import Tappable from '../Tappable';
import Text from '../Text';

const DELETE_QUESTION = {
    title: 'Delete your comment?',
    message: "This can't be undone.",
    confirmLabel: 'Delete',
    destructive: true,
};

export default function CommentCard({ comment, place }) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { user } = useSession();
    const hide = useHideComment(comment);
    const remove = useDeleteComment(comment);
    const { author, hidden } = comment;
    const isMine = user?.id === author.id;

    return (
        <Panel style={styles.card}>
            <View style={styles.top}>
                <Tappable
                    role="link"
                    onPress={() => navigation.navigate('User', { id: author.id })}
                    style={[layout.row, styles.author]}
                >
                    <Avatar person={author} size={32} />
                    <View style={layout.fill}>
                        <Text bold numberOfLines={1}>
                            {author.displayName}
                        </Text>
                        <Text variant="caption" color={comment.byVenue ? 'link' : undefined}>
                            {joinFacts(comment.byVenue && `From ${place.name}`, formatAgo(comment.createdAt))}
                        </Text>
                    </View>
                </Tappable>
                {place.isOwner && !isMine && (
                    <IconButton
                        icon={hidden ? Eye : EyeOff}
                        label={hidden ? 'Show this comment again' : 'Hide this comment'}
                        variant="plain"
                        color="secondary"
                        disabled={hide.isPending}
                        onPress={() => hide.mutate(!hidden)}
                    />
                )}
                {isMine ? (
                    <IconButton
                        icon={Trash2}
                        label="Delete your comment"
                        variant="plain"
                        color="secondary"
                        disabled={remove.isPending}
                        onPress={async () => (await confirm(DELETE_QUESTION)) && remove.mutate()}
                    />
                ) : (
                    <ReportButton targetType="comment" targetId={comment.id} />
                )}
            </View>
            <Text color={hidden ? 'secondary' : undefined}>{comment.text}</Text>
            {hidden && (
                <Text variant="caption" color="warning">
                    {place.isOwner
                        ? 'Hidden. Only you and its author see it.'
                        : 'Hidden by the venue. Others do not see it.'}
                </Text>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingTop: space.sm },
    top: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
    author: { flex: 1, minHeight: sizes.touch },
});
