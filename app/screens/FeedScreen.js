import Screen from '../components/Screen';

export default function FeedScreen() {
    return <Screen title="Feed" />;
}
