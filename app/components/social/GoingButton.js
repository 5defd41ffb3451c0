/** Props: place or post. */
export default function GoingButton() {
    return null;
}
