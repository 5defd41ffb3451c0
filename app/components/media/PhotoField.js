/** Props: label, value, onChange, max, venueId. */
export default function PhotoField() {
    return null;
}
