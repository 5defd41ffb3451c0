import { formatPrice, postStanding } from '../../utils/posts';
import Badge from '../Badge';

/** "from €15", "Free" or "Sold out" for a post's card; nothing for one without tickets. */
export default function PriceBadge({ post }) {
    const standing = postStanding(post);
    if (standing) return <Badge {...standing} />;
    if (post.soldOut) return <Badge title="Sold out" tone="danger" />;
    if (post.priceFromMinor === null) return null;
    const price = formatPrice(post.priceFromMinor, post.currency, { short: true });
    return <Badge title={post.priceFromMinor > 0 ? `from ${price}` : price} tone="price" />;
}
