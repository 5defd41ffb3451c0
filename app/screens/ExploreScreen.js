import Screen from '../components/Screen';

export default function ExploreScreen() {
    return <Screen title="Explore" />;
}
