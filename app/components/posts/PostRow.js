import { useOpenPost } from '../../hooks/useOpenPost';
import { postWhen, postWhere } from '../../utils/posts';
import { joinFacts } from '../../utils/words';
import Text from '../Text';
import PostLine from './PostLine';
import PriceBadge from './PriceBadge';
import StockLabel from './StockLabel';

/** A post's card as a row, which opens it. Leave the venue out on its own pages. */
export default function PostRow({ post, showVenue = true, ...props }) {
    const handlePress = useOpenPost(post.id);
    return (
        <PostLine post={post} badge={<PriceBadge post={post} />} onPress={handlePress} {...props}>
            <Text variant="meta" color="onChip">
                {joinFacts(post.kind === 'offer' && 'Offer', postWhen(post))}
            </Text>
            {showVenue && <Text variant="meta">{postWhere(post)}</Text>}
            <StockLabel post={post} variant="meta" />
        </PostLine>
    );
}
