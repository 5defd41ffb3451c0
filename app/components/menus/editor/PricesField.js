import { MENU_LIMITS } from '@city-plans/rules/menus/constants.js';
import { useField } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../../hooks/useTextScale';
import { layout, space } from '../../../styles';
import Button from '../../Button';
import FormField from '../../FormField';
import IconButton from '../../IconButton';

export const BLANK_PRICE = { label: '', price: '' };

/** The form's `prices`, each `{label, price}` as typed. */
export default function PricesField({ currency }) {
    const [{ value: prices }, , { setValue }] = useField('prices');
    const isLarge = useIsLargeText();
    const fieldStyle = !isLarge && layout.fill;
    const isSeveral = prices.length > 1;

    return (
        <View style={layout.stack}>
            {prices.map((_, index) => (
                <View key={index} style={isLarge ? layout.stack : styles.row}>
                    <FormField
                        name={`prices.${index}.price`}
                        label={isSeveral ? `Price ${index + 1}` : `Price (${currency})`}
                        inputMode="decimal"
                        style={fieldStyle}
                    />
                    <FormField
                        name={`prices.${index}.label`}
                        label={isSeveral ? `Size ${index + 1}` : 'Size'}
                        placeholder={isSeveral ? 'Glass, large…' : 'Optional'}
                        style={fieldStyle}
                    />
                    {isSeveral && (
                        <IconButton
                            icon={X}
                            label={`Remove price ${index + 1}`}
                            variant="plain"
                            color="secondary"
                            onPress={() => setValue(prices.filter((__, other) => other !== index))}
                            style={!isLarge && styles.remove}
                        />
                    )}
                </View>
            ))}
            {prices.length < MENU_LIMITS.prices && (
                <Button
                    variant="link"
                    icon={Plus}
                    title="Add another price"
                    onPress={() => setValue([...prices, BLANK_PRICE])}
                    style={styles.add}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
    remove: { marginTop: space.xxl },
    add: { alignSelf: 'flex-start', marginVertical: -space.sm },
});
