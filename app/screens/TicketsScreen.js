import Screen from '../components/Screen';

export default function TicketsScreen() {
    return <Screen title="Tickets" />;
}
