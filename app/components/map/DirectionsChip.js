/** Props: place. */
export default function DirectionsChip() {
    return null;
}
