import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { layout, radii, space } from '../../styles';
import { formatDateTime } from '../../utils/time';
import { countOf, joinFacts } from '../../utils/words';
import Card from '../Card';
import Picture from '../media/Picture';
import Text from '../Text';
import StatusBadge from './StatusBadge';

export default function ReservationRow({ reservation }) {
    const { id, venue, startsLocal, partySize } = reservation;
    const navigation = useNavigation();
    const now = useNow(MINUTE_MS);

    return (
        <Card onPress={() => navigation.navigate('Booking', { id })} style={styles.row}>
            <Picture
                media={venue.cover}
                category={venue.category}
                seed={venue.id}
                size="thumb"
                style={styles.picture}
            />
            <View style={styles.words}>
                <Text variant="name" numberOfLines={2}>
                    {venue.name}
                </Text>
                <Text variant="meta">{joinFacts(formatDateTime(startsLocal), countOf(partySize, 'guest'))}</Text>
                <View style={layout.row}>
                    <StatusBadge reservation={reservation} now={now} />
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
    picture: { width: 84, height: 84, borderRadius: radii.slot },
    words: { flex: 1, gap: space.xs },
});
