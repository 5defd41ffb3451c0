/** Props: targetType, targetId. */
export default function ReportButton() {
    return null;
}
