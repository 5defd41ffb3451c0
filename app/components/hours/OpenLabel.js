/** Props: openState. */
export default function OpenLabel() {
    return null;
}
