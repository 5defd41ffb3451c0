/** Props: user. */
export default function ProfileSocial() {
    return null;
}
