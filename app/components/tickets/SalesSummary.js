import { formatMoney } from '@city-plans/rules/money.js';
import { StyleSheet, View } from 'react-native';
import { useSales } from '../../hooks/usePosts';
import { colors, layout, radii, space } from '../../styles';
import { formatPrice } from '../../utils/posts';
import Badge from '../Badge';
import Panel from '../Panel';
import QueryState from '../QueryState';
import Text from '../Text';
import Figures from '../Figures';

export default function SalesSummary({ postId }) {
    return (
        <QueryState query={useSales(postId)} compact>
            {({ ticketTypes }) => ticketTypes.map((type) => <TypeSales key={type.id} type={type} />)}
        </QueryState>
    );
}

function TypeSales({ type }) {
    const { sold, capacity, currency } = type;
    return (
        <Panel>
            <View style={layout.between}>
                <Text variant="large" bold style={layout.shrink}>
                    {type.name}
                </Text>
                <Badge title={formatPrice(type.priceMinor, currency)} tone="price" />
            </View>
            <View style={styles.track}>
                <View style={[styles.filled, { width: `${(100 * sold) / capacity}%` }]} />
            </View>
            <Figures
                values={{
                    Sold: `${sold} of ${capacity}`,
                    Revenue: formatMoney(type.revenueMinor, currency),
                    Admitted: type.admitted,
                }}
            />
        </Panel>
    );
}

const styles = StyleSheet.create({
    track: { height: space.sm - 2, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.raised },
    filled: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.rule },
});
