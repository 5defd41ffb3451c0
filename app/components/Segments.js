import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useTextScale';
import { colors, layout, sizes, space } from '../styles';
import Tappable from './Tappable';
import Text from './Text';

export default function Segments({ options, value, onChange, style }) {
    const isLarge = useIsLargeText();
    return (
        <View role="tablist" style={[styles.row, layout.divider, style]}>
            {options.map((option) => {
                const selected = option.value === value;
                return (
                    <Tappable
                        key={option.value}
                        role="tab"
                        label={option.label}
                        selected={selected}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.segment,
                            isLarge ? styles.asWideAsItsWord : layout.fill,
                            selected && styles.selected,
                        ]}
                    >
                        <Text variant="tab" color={selected ? 'text' : 'secondary'} center>
                            {option.label}
                        </Text>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap' },
    asWideAsItsWord: { flexGrow: 1, paddingHorizontal: space.xs },
    segment: {
        minHeight: sizes.touch + space.xs,
        justifyContent: 'center',
        marginBottom: -1,
        borderBottomWidth: 2,
        borderBottomColor: colors.clear,
    },
    selected: { borderBottomColor: colors.rule },
});
