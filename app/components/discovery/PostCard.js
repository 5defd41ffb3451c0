import { useOpenPost } from '../../hooks/useOpenPost';
import { postWhen, postWhere } from '../../utils/posts';
import { joinFacts } from '../../utils/words';
import PriceBadge from '../posts/PriceBadge';
import StockLabel from '../posts/StockLabel';
import Text from '../Text';
import CardTitle from './CardTitle';
import FeedCard from './FeedCard';

export default function PostCard({ post }) {
    const handleOpen = useOpenPost(post.id);
    return (
        <FeedCard
            card={post}
            tag={joinFacts(post.kind === 'event' ? 'Event' : 'Offer', postWhen(post))}
            status={<StockLabel post={post} />}
            onPress={handleOpen}
        >
            <CardTitle title={post.title}>
                <PriceBadge post={post} />
            </CardTitle>
            <Text variant="meta" numberOfLines={2}>
                {postWhere(post)}
            </Text>
        </FeedCard>
    );
}
