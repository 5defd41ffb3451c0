/** Props: place. */
export default function WriteReviewChip() {
    return null;
}
