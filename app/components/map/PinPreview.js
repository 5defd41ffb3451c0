import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CATEGORY_DETAILS } from '../../constants/categories';
import { usePlaceAtOnce } from '../../hooks/usePlace';
import { colors, glows, space } from '../../styles';
import Card from '../Card';
import PlaceRow from '../discovery/PlaceRow';
import ListRow from '../ListRow';

/** Shows at once from the pin's own name and category, and fills in when the place has loaded. */
export default function PinPreview({ pin }) {
    const navigation = useNavigation();
    const { place } = usePlaceAtOnce(pin.id);
    const { label, icon } = CATEGORY_DETAILS[pin.category];
    return (
        <Card flush testID="pin-preview" style={styles.card}>
            {place ? (
                <PlaceRow place={place} />
            ) : (
                <ListRow
                    icon={icon}
                    title={pin.name}
                    subtitle={label}
                    divider={false}
                    onPress={() => navigation.navigate('Place', { id: pin.id })}
                    style={styles.outline}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { borderColor: colors.accentLine, boxShadow: glows.floating },
    outline: { minHeight: 109, paddingHorizontal: space.lg },
});
