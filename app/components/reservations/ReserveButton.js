/** Props: place. */
export default function ReserveButton() {
    return null;
}
