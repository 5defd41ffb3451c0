/** Props: targetId. */
export default function GoingList() {
    return null;
}
