/** Props: media, index, onClose. */
export default function MediaViewer() {
    return null;
}
