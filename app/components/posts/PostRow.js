/** Props: post. */
export default function PostRow() {
    return null;
}
