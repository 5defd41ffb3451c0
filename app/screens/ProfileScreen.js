import Screen from '../components/Screen';

export default function ProfileScreen() {
    return <Screen title="Profile" />;
}
