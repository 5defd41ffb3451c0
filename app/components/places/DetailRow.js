import { StyleSheet, View } from 'react-native';
import { layout, sizes, space } from '../../styles';
import IconDisc from '../IconDisc';
import Tappable from '../Tappable';
import Text from '../Text';

/** A line of a details panel: an icon disc, a small upper-case title, and what it says below. */
export default function DetailRow({ icon, title, right, children, ...props }) {
    const Row = props.onPress ? Tappable : View;
    return (
        <Row style={styles.row} {...props}>
            <IconDisc icon={icon} />
            <View style={[layout.fill, styles.words]}>
                <Text variant="label">{title}</Text>
                {children}
            </View>
            {right}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
    words: { gap: 2 },
});
