/** Props: city, value, onChange. */
export default function PinPicker() {
    return null;
}
