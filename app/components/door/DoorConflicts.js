import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { countOf, joinFacts } from '../../utils/words';
import ListRow from '../ListRow';
import SectionHeading from '../SectionHeading';

export default function DoorConflicts({ conflicts = [] }) {
    if (conflicts.length === 0) return null;
    return (
        <View>
            <SectionHeading title={countOf(conflicts.length, 'conflict')} />
            {conflicts.map(({ scanId, kind, qty, time, firstTime, scannedByName }) => (
                <ListRow
                    key={scanId}
                    icon={TriangleAlert}
                    title={kind === 'refunded' ? `Refunded ticket admitted at ${time}` : `Admitted again at ${time}`}
                    subtitle={joinFacts(countOf(qty, 'seat'), firstTime && `first used at ${firstTime}`, scannedByName)}
                />
            ))}
        </View>
    );
}
