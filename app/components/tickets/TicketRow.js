import { useNavigation } from '@react-navigation/native';
import { formatDay, formatTime } from '../../utils/time';
import { countOf, joinFacts } from '../../utils/words';
import PostLine from '../posts/PostLine';
import Text from '../Text';
import TicketBadge from './TicketBadge';

export default function TicketRow({ ticket }) {
    const navigation = useNavigation();
    const { post } = ticket;

    function handlePress() {
        if (ticket.status === 'pending_payment') navigation.navigate('Checkout', { postId: post.id });
        else navigation.navigate('Ticket', { id: ticket.id });
    }

    return (
        <PostLine post={post} badge={<TicketBadge ticket={ticket} />} onPress={handlePress}>
            <Text variant="meta" color="onChip">
                {formatDay(post.startsLocal)}, {formatTime(post.startsLocal)}
            </Text>
            <Text variant="meta" numberOfLines={2}>
                {joinFacts(countOf(ticket.qty, 'ticket'), post.venue.name)}
            </Text>
        </PostLine>
    );
}
