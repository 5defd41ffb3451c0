import { useNavigation } from '@react-navigation/native';
import { recordTap } from '../../hooks/useInteractions';
import Text from '../Text';
import FeedCard from './FeedCard';

export default function PostCard({ post }) {
    const navigation = useNavigation();

    function handlePress() {
        recordTap(post.id);
        navigation.navigate('Post', { id: post.id });
    }

    return (
        <FeedCard card={post} tag={post.kind === 'event' ? 'Event' : 'Offer'} onPress={handlePress}>
            <Text variant="name">{post.title}</Text>
        </FeedCard>
    );
}
