/** Props: url. */
export default function CalendarButton() {
    return null;
}
