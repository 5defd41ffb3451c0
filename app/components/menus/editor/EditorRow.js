import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../../styles';
import { describePrices } from '../../../utils/menus';
import { joinFacts } from '../../../utils/words';
import Chip from '../../Chip';
import IconButton from '../../IconButton';
import ListRow from '../../ListRow';
import Text from '../../Text';
import MoveButtons from './MoveButtons';

/** A row of `toMenuRows` in the owner's editor. While `isOrdering`, its buttons move it. */
export default function EditorRow(props) {
    return props.row.type === 'section' ? <SectionRow {...props} /> : <ItemRow {...props} />;
}

function SectionRow({ row: { section, index }, menu, editing, isOrdering, onEditSection, onEditItem }) {
    const name = section.name ?? 'No heading';
    const handleMove = (ids) => editing.change('orderSections', { id: menu.id, ids });
    return (
        <View style={[layout.row, styles.section]}>
            <Text
                variant="heading"
                color={section.name ? 'text' : 'secondary'}
                role="heading"
                aria-level={2}
                style={layout.fill}
            >
                {name}
            </Text>
            {isOrdering ? (
                <MoveButtons
                    rows={menu.sections}
                    index={index}
                    name={name}
                    busy={editing.isChanging}
                    onMove={handleMove}
                />
            ) : (
                <>
                    <IconButton
                        icon={Pencil}
                        label={`Edit section ${name}`}
                        variant="plain"
                        color="secondary"
                        onPress={() => onEditSection(section)}
                    />
                    <IconButton
                        icon={Plus}
                        label={`Add an item to ${name}`}
                        color="link"
                        onPress={() => onEditItem({ sectionId: section.id })}
                    />
                </>
            )}
        </View>
    );
}

function ItemRow({ row: { section, item, index }, menu, editing, isOrdering, onEditItem }) {
    const { id, name, soldOut } = item;
    const state = soldOut ? 'Sold out' : 'Available';
    const price = describePrices(item.prices, menu.currency).badge || 'No price';
    const handleMove = (ids) => editing.change('orderItems', { id: section.id, ids });
    const controls = isOrdering ? (
        <MoveButtons rows={section.items} index={index} name={name} busy={editing.isChanging} onMove={handleMove} />
    ) : (
        <Chip
            icon={soldOut ? Ban : Check}
            title={state}
            label={`${state}: ${name}`}
            selected={soldOut}
            onPress={() => editing.change('markSoldOut', { id, soldOut: !soldOut })}
        />
    );
    return (
        <ListRow
            title={name}
            color={soldOut ? 'secondary' : undefined}
            subtitle={joinFacts(price, item.allergens === null && 'Allergens not set')}
            right={controls}
            onPress={() => onEditItem({ itemId: id })}
        />
    );
}

const styles = StyleSheet.create({
    section: { paddingTop: space.lg, paddingBottom: space.xs },
});
