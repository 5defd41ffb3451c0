import { View } from 'react-native';
import { useOpenPost } from '../../hooks/useOpenPost';
import { layout } from '../../styles';
import { postWhen, postWhere } from '../../utils/posts';
import { joinFacts } from '../../utils/words';
import PriceBadge from '../posts/PriceBadge';
import StockLabel from '../posts/StockLabel';
import Text from '../Text';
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
            <View style={layout.between}>
                <Text variant="name" numberOfLines={2} style={layout.fill}>
                    {post.title}
                </Text>
                <PriceBadge post={post} />
            </View>
            <Text variant="meta">{postWhere(post)}</Text>
        </FeedCard>
    );
}
