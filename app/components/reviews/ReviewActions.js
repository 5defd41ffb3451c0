import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { mayReview, useDeleteReview, useMarkHelpful, useOpenReviewForm } from '../../hooks/useReviews';
import { colors, layout, sizes, space } from '../../styles';
import { countOf } from '../../utils/words';
import IconButton from '../IconButton';
import ReportButton from '../moderation/ReportButton';
import Tappable from '../Tappable';
import Text from '../Text';
import ReplySheet from './ReplySheet';

/** The foot of a review, which differs for its author, the venue's owner and everyone else. */
export default function ReviewActions({ review, place }) {
    if (review.isMine) return <AuthorActions review={review} place={place} />;
    return (
        <Foot end={<ReportButton targetType="review" targetId={review.id} />}>
            {place.isOwner ? <ReplyAction review={review} /> : <HelpfulAction review={review} />}
        </Foot>
    );
}

function Foot({ end, children }) {
    return (
        <View style={layout.between}>
            <View style={[layout.wrap, layout.fill, styles.start]}>{children}</View>
            <View style={styles.end}>{end}</View>
        </View>
    );
}

function Action({ icon: Icon, title, color = 'link', selected, ...props }) {
    return (
        <Tappable label={title} selected={selected} style={[layout.row, styles.action]} {...props}>
            <Icon size={16} color={colors[color]} fill={selected ? colors.chipBorder : 'none'} />
            <Text variant="meta" color={color} bold>
                {title}
            </Text>
        </Tappable>
    );
}

function HelpfulCount({ review: { helpfulCount } }) {
    if (helpfulCount === 0) return null;
    return <Text variant="caption">{countOf(helpfulCount, 'person', 'people')} found this helpful</Text>;
}

function HelpfulAction({ review }) {
    const { gate } = useSession();
    const { mutate, isPending, variables } = useMarkHelpful(review.id);
    const isHelpful = isPending ? variables : review.isHelpful;
    const count = review.helpfulCount + isHelpful - review.isHelpful;

    return (
        <Action
            icon={ThumbsUp}
            title={count > 0 ? `Helpful (${count})` : 'Helpful'}
            color={isHelpful ? 'link' : 'secondary'}
            selected={isHelpful}
            onPress={() => isPending || gate(() => mutate(!isHelpful))}
        />
    );
}

function AuthorActions({ review, place }) {
    const openForm = useOpenReviewForm(place.id);
    const handleDelete = useDeleteReview(review);
    const remove = (
        <IconButton icon={Trash} label="Delete review" variant="plain" color="secondary" onPress={handleDelete} />
    );

    return (
        <Foot end={remove}>
            {mayReview(place) && <Action icon={Pencil} title="Edit" onPress={() => openForm()} />}
            <HelpfulCount review={review} />
        </Foot>
    );
}

function ReplyAction({ review }) {
    const [isOpen, setOpen] = useState(false);
    return (
        <>
            <Action icon={Reply} title={review.reply ? 'Edit reply' : 'Reply'} onPress={() => setOpen(true)} />
            <HelpfulCount review={review} />
            {isOpen && <ReplySheet review={review} onClose={() => setOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    start: { columnGap: space.lg, rowGap: 0 },
    end: { marginRight: -space.sm },
    action: { minHeight: sizes.touch, minWidth: sizes.touch },
});
