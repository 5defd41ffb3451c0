import { FEW_TICKETS } from '../../utils/posts';
import { countOf } from '../../utils/words';
import Text from '../Text';

/** "12 tickets left", only once that is few. */
export default function StockLabel({ post, ...props }) {
    if (post.status !== 'published' || !post.remaining || post.remaining > FEW_TICKETS) return null;
    return (
        <Text color="warning" bold {...props}>
            {countOf(post.remaining, 'ticket')} left
        </Text>
    );
}
