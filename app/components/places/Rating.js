/** Props: average, count. */
export default function Rating() {
    return null;
}
