/** Props: targetType, targetId. */
export default function SaveButton() {
    return null;
}
