import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../styles';
import { FEW_TICKETS, formatPrice } from '../../utils/posts';
import Badge from '../Badge';
import Panel from '../Panel';
import Text from '../Text';

/** A ticket type with its price and the `seats` left. With `onPress` it is one of a set of choices. */
export default function TicketTypeRow({ type, seats, selected, ...props }) {
    const Mark = selected ? CircleCheck : Circle;
    const scarcity = seats <= FEW_TICKETS ? 'warning' : 'secondary';
    return (
        <Panel
            style={[styles.row, selected && styles.selected]}
            {...(props.onPress && { role: 'radio', selected, ...props })}
        >
            {props.onPress && <Mark size={22} color={selected ? colors.link : colors.secondary} />}
            <View style={layout.fill}>
                <Text variant="large" bold>
                    {type.name}
                </Text>
                <Text variant="meta" color={seats === 0 ? 'danger' : scarcity}>
                    {seats === 0 ? 'Sold out' : `${seats} left`}
                </Text>
            </View>
            <Badge title={formatPrice(type.priceMinor, type.currency)} tone="price" />
        </Panel>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
    selected: { borderColor: colors.link, backgroundColor: colors.chip },
});
