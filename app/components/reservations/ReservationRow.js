/** Props: reservation. */
export default function ReservationRow() {
    return null;
}
