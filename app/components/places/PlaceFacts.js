/** Props: place. */
export default function PlaceFacts() {
    return null;
}
