/** Props: none. */
export default function DoorInvitations() {
    return null;
}
