import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { space } from '../../styles';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Text from '../Text';

export default function RecentSearches({ recent, onPick }) {
    if (recent.searches.length === 0) return null;
    return (
        <ChipRow style={styles.row}>
            <Text variant="label">Recent</Text>
            {recent.searches.map((text) => (
                <Chip
                    key={text}
                    icon={Clock}
                    title={text}
                    label={`Search again for ${text}`}
                    onPress={() => onPick(text)}
                />
            ))}
            <Button variant="link" title="Clear" label="Clear recent searches" onPress={recent.clear} />
        </ChipRow>
    );
}

const styles = StyleSheet.create({
    row: { marginVertical: space.xs },
});
