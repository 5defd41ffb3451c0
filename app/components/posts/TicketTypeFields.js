import { MAX_TICKET_TYPES } from '@city-plans/rules/posts/schemas.js';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles';
import Button from '../Button';
import FormField from '../FormField';
import Panel from '../Panel';
import SectionHeading from '../SectionHeading';
import Text from '../Text';

export default function TicketTypeFields({ currency }) {
    const { values, setFieldValue } = useFormikContext();
    const types = values.ticketTypes;
    const added = { name: types.length === 0 ? 'General entry' : '', price: '', capacity: '', currency };

    return (
        <View style={layout.stack}>
            <SectionHeading title="Tickets" />
            {types.length === 0 && <Text color="secondary">With no tickets, people just turn up.</Text>}
            {types.map((type, index) => (
                <Panel key={type.id ?? index}>
                    <FormField name={`ticketTypes[${index}].name`} label="Ticket name" />
                    <View style={styles.pair}>
                        <FormField
                            name={`ticketTypes[${index}].price`}
                            label={`Price (${type.currency})`}
                            inputMode="decimal"
                            hint="0 for free"
                            style={layout.fill}
                        />
                        <FormField
                            name={`ticketTypes[${index}].capacity`}
                            label="Capacity"
                            inputMode="numeric"
                            hint={type.sold > 0 && `${type.sold} sold`}
                            style={layout.fill}
                        />
                    </View>
                    {!type.sold && (
                        <Button
                            variant="link"
                            title="Remove"
                            label={`Remove ticket type ${index + 1}`}
                            onPress={() =>
                                setFieldValue(
                                    'ticketTypes',
                                    types.filter((other) => other !== type),
                                )
                            }
                        />
                    )}
                </Panel>
            ))}
            {types.length < MAX_TICKET_TYPES && (
                <Button
                    title="Add a ticket type"
                    icon={Plus}
                    variant="secondary"
                    small
                    onPress={() => setFieldValue('ticketTypes', [...types, added], false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', gap: space.md },
});
