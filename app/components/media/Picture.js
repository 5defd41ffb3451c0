/** Props: media, category, size, style. */
export default function Picture() {
    return null;
}
