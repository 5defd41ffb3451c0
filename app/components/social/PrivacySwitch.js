/** Props: user. */
export default function PrivacySwitch() {
    return null;
}
