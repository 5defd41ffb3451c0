/** Props: friends, count. */
export default function FriendsGoing() {
    return null;
}
