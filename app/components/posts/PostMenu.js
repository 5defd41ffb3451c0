import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash-2';
import { useConfirm } from '../../context/DialogContext';
import { usePostActions } from '../../hooks/usePosts';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const QUESTIONS = {
    end: {
        title: 'End this post?',
        message: 'It leaves the feed and sales stop. Tickets already sold stay valid.',
        confirmLabel: 'End post',
    },
    cancel: {
        title: 'Cancel this event?',
        message: "Every buyer is refunded in full and told. This can't be undone.",
        confirmLabel: 'Cancel and refund',
        cancelLabel: 'Keep event',
    },
    remove: { title: 'Delete this draft?', message: "This can't be undone.", confirmLabel: 'Delete draft' },
};

/** What the organiser can do with a post in its present state. */
export default function PostMenu({ post }) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const actions = usePostActions(post.id);
    const { id, kind, status, cancelledAt, endsAt } = post;
    const isDraft = status === 'draft';
    const canPublish = status !== 'published' && !cancelledAt && !(Date.parse(endsAt) <= Date.now());

    async function handleSerious(name, options) {
        if (await confirm({ ...QUESTIONS[name], destructive: true })) actions[name].mutate(undefined, options);
    }

    return (
        <ChipRow wrap>
            {canPublish && <Chip title="Publish" icon={Send} onPress={() => actions.publish.mutate()} />}
            {!cancelledAt && (
                <Chip title="Edit" icon={Pencil} onPress={() => navigation.navigate('EditPost', { id })} />
            )}
            {!isDraft && (
                <Chip title="Metrics" icon={ChartLine} onPress={() => navigation.navigate('Metrics', { postId: id })} />
            )}
            {status === 'published' && <Chip title="End" icon={CircleStop} onPress={() => handleSerious('end')} />}
            {kind === 'event' && !isDraft && !cancelledAt && (
                <Chip title="Cancel event" icon={Ban} onPress={() => handleSerious('cancel')} />
            )}
            {isDraft && (
                <Chip
                    title="Delete"
                    icon={Trash}
                    onPress={() => handleSerious('remove', { onSuccess: navigation.goBack })}
                />
            )}
        </ChipRow>
    );
}
