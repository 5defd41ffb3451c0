import { useNavigation } from '@react-navigation/native';
import { recordTap } from '../../hooks/useInteractions';
import { postWhen } from '../../utils/posts';
import { joinFacts } from '../../utils/words';
import Text from '../Text';
import PostLine from './PostLine';
import PriceBadge from './PriceBadge';
import StockLabel from './StockLabel';

/** A post's card as a row, which opens it. Leave the venue out on its own pages. */
export default function PostRow({ post, showVenue = true, ...props }) {
    const navigation = useNavigation();

    function handlePress() {
        recordTap(post.id);
        navigation.navigate('Post', { id: post.id });
    }

    return (
        <PostLine post={post} badge={<PriceBadge post={post} />} onPress={handlePress} {...props}>
            <Text variant="meta" color="onChip">
                {joinFacts(post.kind === 'offer' && 'Offer', postWhen(post))}
            </Text>
            {showVenue && <Text variant="meta">{joinFacts(post.venue.name, post.venue.area)}</Text>}
            <StockLabel post={post} variant="meta" />
        </PostLine>
    );
}
