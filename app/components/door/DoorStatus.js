import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { layout } from '../../styles';
import { formatAgo } from '../../utils/time';
import { countOf, joinFacts } from '../../utils/words';
import Badge from '../Badge';
import Text from '../Text';

function countInside(list, entries) {
    const used = new Set(list.tickets.filter((ticket) => ticket.status === 'used').map((ticket) => ticket.hash));
    return entries.filter((scan) => !used.has(scan.tokenHash)).reduce((sum, scan) => sum + scan.qty, list.inside);
}

/** The head count, and how far this phone can be trusted without a signal. */
export default function DoorStatus({ list, entries }) {
    const isOnline = useOnline();
    useNow(30_000);
    const unsent = entries.filter((scan) => !scan.sentAt).length;

    return (
        <View style={layout.between}>
            <View style={layout.fill}>
                {list && (
                    <Text variant="name">
                        {countInside(list, entries)} of {list.sold} inside
                    </Text>
                )}
                <Text variant="meta">
                    {joinFacts(
                        list ? `List updated ${formatAgo(list.fetchedAt)}` : 'No list on this phone yet',
                        unsent > 0 && `${countOf(unsent, 'scan')} to send`,
                    )}
                </Text>
            </View>
            {!isOnline && <Badge tone="warning" icon={WifiOff} title="Offline" />}
        </View>
    );
}
