import Note from '../Note';

/** Says why a post's paid tickets can't be bought, when that is so. */
export default function SalesNote({ post }) {
    const isBarred = post.paidSalesOff && post.ticketTypes.some((type) => type.priceMinor > 0);
    return isBarred ? <Note tone="warning">{post.paidSalesOff}</Note> : null;
}
