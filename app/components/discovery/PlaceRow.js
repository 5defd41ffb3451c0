/** Props: place, children. */
export default function PlaceRow() {
    return null;
}
