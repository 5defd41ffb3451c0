import { StyleSheet, View } from 'react-native';
import { messageOf } from '../../services/ApiError';
import { layout, space } from '../../styles';
import Button from '../Button';
import Card from '../Card';
import Spinner from '../Spinner';
import Text from '../Text';

function statusOf(markers, onReset, onGoHome, city) {
    if (markers.fetchStatus === 'paused') return { text: "You're offline. New pins will load when you're back." };
    if (markers.isError)
        return { text: messageOf(markers.error), action: 'Try again', onAction: () => markers.refetch() };
    if (!markers.data) return { text: 'Finding places…', isBusy: true };
    if (markers.data.total > 0 || markers.isPlaceholderData) return null;
    if (onReset) return { text: 'No places match here', action: 'Reset filters', onAction: onReset };
    return { text: 'No places here', action: `Show ${city.name}`, onAction: onGoHome };
}

/** The map's loading, offline, failed and empty states. `onReset` is given while a filter is on. */
export default function MapStatus({ markers, city, onReset, onGoHome }) {
    const status = statusOf(markers, onReset, onGoHome, city);
    if (!status) return null;
    return (
        <Card flush>
            <View role="status" style={[layout.between, styles.status]}>
                <Text style={layout.fill}>{status.text}</Text>
                {status.isBusy && <Spinner inline />}
                {status.action && (
                    <Button variant="link" title={status.action} onPress={status.onAction} style={layout.shrink} />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    status: { minHeight: 52, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
