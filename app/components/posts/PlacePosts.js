/** Props: place. */
export default function PlacePosts() {
    return null;
}
