/** Props: none. */
export default function ClaimQueue() {
    return null;
}
