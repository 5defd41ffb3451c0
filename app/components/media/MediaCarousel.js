/** Props: media, category. */
export default function MediaCarousel() {
    return null;
}
