/** Props: place. */
export default function MenuPreview() {
    return null;
}
