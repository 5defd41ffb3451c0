import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { useNotices } from '../../hooks/useNotices';
import { openScreen } from '../../services/navigation';
import { colors, radii, space } from '../../styles';
import IconButton from '../IconButton';

export default function NoticesButton() {
    const hasUnread = useNotices().unread.length > 0;
    return (
        <View>
            <IconButton
                icon={Bell}
                label={hasUnread ? 'Notices, some unread' : 'Notices'}
                onPress={() => openScreen('Notices')}
            />
            {hasUnread && <View style={styles.dot} />}
        </View>
    );
}

const styles = StyleSheet.create({
    dot: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: space.md,
        height: space.md,
        pointerEvents: 'none',
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
});
