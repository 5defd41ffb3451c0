/** Props: venue. */
export default function ReservationInbox() {
    return null;
}
