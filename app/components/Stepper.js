import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../styles';
import FieldFrame from './FieldFrame';
import IconButton from './IconButton';
import Text from './Text';

export default function Stepper({ label, value, onChange, min = 1, max, step = 1, format = String, ...frame }) {
    return (
        <FieldFrame {...frame}>
            <View style={layout.row}>
                <Text variant="label" style={layout.fill}>
                    {label}
                </Text>
                <IconButton
                    icon={Minus}
                    label={`Decrease ${label}`}
                    disabled={value <= min}
                    onPress={() => onChange(Math.max(min, value - step))}
                />
                <Text variant="heading" center aria-live="polite" style={styles.value}>
                    {format(value)}
                </Text>
                <IconButton
                    icon={Plus}
                    label={`Increase ${label}`}
                    disabled={value >= max}
                    onPress={() => onChange(Math.min(max, value + step))}
                />
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    value: { minWidth: space.xxl + space.xs },
});
