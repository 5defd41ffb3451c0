import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radii, space } from '../../styles';
import { describeAllergens, describeDiets, describePrices } from '../../utils/menus';
import Badge from '../Badge';
import Picture from '../media/Picture';
import Tappable from '../Tappable';
import Text from '../Text';

function MenuItemRow({ item, currency, onOpenPhoto }) {
    const { badge, detail } = describePrices(item.prices, currency);
    const sizes = !item.soldOut && detail;
    const diets = describeDiets(item.diets);

    return (
        <View style={[styles.row, layout.divider]}>
            {item.photo && (
                <Tappable label={`Photo of ${item.name}`} onPress={() => onOpenPhoto(item.photo)}>
                    <Picture media={item.photo} size="thumb" style={styles.photo} />
                </Tappable>
            )}
            <View style={[layout.fill, layout.tight]}>
                <View style={[styles.top, styles.wraps]}>
                    <Text variant="large" bold color={item.soldOut ? 'secondary' : 'text'} style={styles.name}>
                        {item.name}
                    </Text>
                    {item.soldOut && <Badge title="Sold out" tone="danger" style={styles.badge} />}
                    {!item.soldOut && badge !== '' && <Badge title={badge} tone="price" style={styles.badge} />}
                </View>
                {item.description || sizes ? (
                    <View style={styles.top}>
                        <Text variant="meta" style={layout.fill}>
                            {item.description}
                        </Text>
                        {sizes ? (
                            <Text variant="caption" color="warning" style={styles.sizes}>
                                {sizes}
                            </Text>
                        ) : null}
                    </View>
                ) : null}
                <Text variant="caption">
                    {diets !== '' && (
                        <>
                            <Text variant="caption" color="success">
                                {diets}
                            </Text>
                            {' · '}
                        </>
                    )}
                    {describeAllergens(item.allergens)}
                </Text>
            </View>
        </View>
    );
}

export default memo(MenuItemRow);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: space.md },
    top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
    // A wide price drops under the name before the name gets narrower than this.
    wraps: { flexWrap: 'wrap', rowGap: space.xs },
    name: { flexGrow: 1, flexBasis: '50%' },
    badge: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radii.price },
    sizes: { maxWidth: '55%', textAlign: 'right' },
    photo: { width: 64, height: 64, borderRadius: radii.slot },
});
