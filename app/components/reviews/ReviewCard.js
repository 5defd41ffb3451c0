import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, sizes, space } from '../../styles';
import { formatAgo } from '../../utils/time';
import { countOf, joinFacts } from '../../utils/words';
import Avatar from '../Avatar';
import MediaViewer from '../media/MediaViewer';
import Picture from '../media/Picture';
import Panel from '../Panel';
import Tappable from '../Tappable';
import Text from '../Text';
import FoldedText from './FoldedText';
import ReviewActions from './ReviewActions';

export default function ReviewCard({ review, place }) {
    return (
        <Panel role="article" style={[styles.card, review.isMine && styles.own]}>
            <View style={layout.between}>
                <Byline review={review} />
                <View accessible role="img" aria-label={countOf(review.stars, 'star')} style={styles.stars}>
                    <Star size={12} color={colors.warning} fill={colors.warning} />
                    <Text variant="meta" color="warning" bold>
                        {review.stars}
                    </Text>
                </View>
            </View>
            <FoldedText text={review.text} />
            {review.photos.length > 0 && <Photos photos={review.photos} />}
            {review.reply && (
                <View style={styles.reply}>
                    <Text variant="label">Reply from {place.name}</Text>
                    <FoldedText text={review.reply.text} color="secondary" />
                </View>
            )}
            <ReviewActions review={review} place={place} />
        </Panel>
    );
}

function Byline({ review }) {
    const navigation = useNavigation();
    const { author, isMine, isFromFriend, isVerified, createdAt, editedAt } = review;
    const Frame = author ? Tappable : View;
    const link = author && { onPress: () => navigation.push('User', { id: author.id }) };

    return (
        <Frame style={[layout.row, layout.shrink, styles.byline]} {...link}>
            <Avatar person={author} />
            <View style={layout.shrink}>
                <View style={[layout.wrap, styles.name]}>
                    <Text bold style={layout.shrink}>
                        {isMine ? 'Your review' : (author?.displayName ?? 'Former member')}
                    </Text>
                    {isVerified && (
                        <Text variant="caption" color="success">
                            Verified visit
                        </Text>
                    )}
                </View>
                <Text variant="caption">
                    {joinFacts(formatAgo(createdAt), editedAt && 'Edited', isFromFriend && 'You follow them')}
                </Text>
            </View>
        </Frame>
    );
}

function Photos({ photos }) {
    const [openIndex, setOpenIndex] = useState(null);
    return (
        <View style={layout.row}>
            {photos.map((photo, index) => (
                <Tappable
                    key={photo.id}
                    label={`Open photo ${index + 1} of ${photos.length}`}
                    onPress={() => setOpenIndex(index)}
                    style={styles.thumb}
                >
                    <Picture media={photo} size="thumb" style={styles.photo} />
                </Tappable>
            ))}
            <MediaViewer media={photos} index={openIndex} onClose={() => setOpenIndex(null)} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.sm, paddingTop: space.md, paddingBottom: space.xs },
    own: { borderColor: colors.accentLine },
    byline: { minHeight: sizes.touch },
    name: { rowGap: 0 },
    stars: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radii.price,
        backgroundColor: colors.warningTint,
    },
    thumb: { flex: 1, maxWidth: 104 },
    photo: { aspectRatio: 1, borderRadius: radii.slot },
    reply: {
        gap: space.xs,
        marginTop: space.xs,
        paddingLeft: space.md,
        borderLeftWidth: 2,
        borderLeftColor: colors.rule,
    },
});
