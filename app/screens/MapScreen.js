import Screen from '../components/Screen';

export default function MapScreen() {
    return <Screen title="Map" />;
}
