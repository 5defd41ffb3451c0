/** Props: place. */
export default function CommentsTab() {
    return null;
}
