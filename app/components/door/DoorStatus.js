import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { layout } from '../../styles';
import { formatAgo } from '../../utils/time';
import { countOf, joinFacts } from '../../utils/words';
import Badge from '../Badge';
import Note from '../Note';
import Text from '../Text';

function countInside(list, entries) {
    const used = new Set(list.tickets.filter((ticket) => ticket.status === 'used').map((ticket) => ticket.hash));
    return entries.filter((scan) => !used.has(scan.tokenHash)).reduce((sum, scan) => sum + scan.qty, list.inside);
}

/** The head count, and how far this phone can be trusted without a signal. */
export default function DoorStatus({ query: { data: list, error }, entries }) {
    const isOnline = useOnline();
    useNow(30_000);
    const unsent = entries.filter((scan) => !scan.sentAt).length;

    if (error?.status === 403) return <Note tone="error">Ask the owner to invite you again.</Note>;
    if (!list && error) {
        return <Note tone="warning">This phone has no ticket list yet. Until it has, every scan needs a signal.</Note>;
    }
    return (
        <View style={layout.between}>
            <View style={layout.fill}>
                <Text variant="name">
                    {list ? `${countInside(list, entries)} of ${list.sold} inside` : 'Counting…'}
                </Text>
                <Text variant="meta">
                    {joinFacts(
                        list ? `List updated ${formatAgo(list.fetchedAt)}` : 'Fetching the ticket list',
                        unsent > 0 && `${countOf(unsent, 'scan')} to send`,
                    )}
                </Text>
            </View>
            {(!isOnline || list?.isStored) && <Badge tone="warning" icon={WifiOff} title="Offline" />}
        </View>
    );
}
