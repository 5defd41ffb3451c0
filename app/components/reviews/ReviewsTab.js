/** Props: place. */
export default function ReviewsTab() {
    return null;
}
