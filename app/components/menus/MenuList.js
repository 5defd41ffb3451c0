import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { space } from '../../styles';
import Text from '../Text';
import MenuItemRow from './MenuItemRow';

/** A recycling list of `toMenuRows`. It draws them as a visitor sees them, unless given a `renderItem`. */
export default function MenuList({ rows, currency, onOpenPhoto, ...props }) {
    function renderRow({ item: { type, section, item } }) {
        if (type === 'item')
            return <MenuItemRow item={item} currency={section.currency ?? currency} onOpenPhoto={onOpenPhoto} />;
        if (!section.name) return null;
        return (
            <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
                {section.name}
            </Text>
        );
    }

    return (
        <FlashList
            data={rows}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            renderItem={renderRow}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.lg, paddingBottom: space.xxl },
    heading: { paddingTop: space.xl, paddingBottom: space.xs },
});
