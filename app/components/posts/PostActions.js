import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { recordTap } from '../../hooks/useInteractions';
import ActionBar from '../ActionBar';
import Button from '../Button';
import GoingButton from '../social/GoingButton';

function buying({ hold, soldOut, ticketTypes, paidSalesOff }) {
    if (hold) return { title: 'Checkout' };
    if (soldOut) return { title: 'Sold out', variant: 'secondary', disabled: true };
    const prices = ticketTypes.filter((type) => type.remaining > 0).map((type) => type.priceMinor);
    if (paidSalesOff && !prices.includes(0)) return { title: 'Not on sale', variant: 'secondary', disabled: true };
    return { title: Math.max(...prices) === 0 ? 'Get tickets' : 'Buy tickets' };
}

export default function PostActions({ post }) {
    const navigation = useNavigation();
    const { gate } = useSession();

    function handleBuy() {
        recordTap(post.id);
        gate(() => navigation.navigate('Checkout', { postId: post.id }));
    }

    function handleVisit() {
        recordTap(post.id);
        navigation.navigate('Place', { id: post.venueId });
    }

    return (
        <ActionBar row>
            <View style={styles.going}>
                <GoingButton post={post} />
            </View>
            {post.ticketTypes.length > 0 ? (
                <Button {...buying(post)} onPress={handleBuy} style={styles.main} />
            ) : (
                <Button title="See the place" onPress={handleVisit} style={styles.main} />
            )}
        </ActionBar>
    );
}

const styles = StyleSheet.create({
    going: { flex: 2 },
    main: { flex: 2.4 },
});
