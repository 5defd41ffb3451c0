import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import OwnedVenue from '../components/business/OwnedVenue';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import ListRow from '../components/ListRow';
import MenuSourceSheet from '../components/menus/editor/MenuSourceSheet';
import MoveButtons from '../components/menus/editor/MoveButtons';
import NameSheet from '../components/menus/editor/NameSheet';
import MenuLink from '../components/menus/MenuLink';
import Panel from '../components/Panel';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { useMenuEditing, useMenus } from '../hooks/useMenus';
import { space } from '../styles';
import { countItems } from '../utils/menus';
import { formatAgo } from '../utils/time';
import { countOf, joinFacts } from '../utils/words';

export default function EditMenusScreen({ navigation, route }) {
    const { venueId } = route.params;
    return (
        <OwnedVenue venueId={venueId} title="Menus">
            {() => <MenusOverview navigation={navigation} venueId={venueId} />}
        </OwnedVenue>
    );
}

function MenusOverview({ navigation, venueId }) {
    const query = useMenus(venueId);
    const { change, save, isChanging } = useMenuEditing(venueId);
    const [sheet, setSheet] = useState(null);
    const [isOrdering, setOrdering] = useState(false);
    const { items: menus = [], menuUrl, venueName } = query.data ?? {};

    const open = (screen, params) => navigation.navigate(screen, { venueId, ...params });
    const closeSheet = () => setSheet(null);
    const handleAdd = async (values) =>
        open('EditMenu', { menuId: (await save('addMenu', { id: venueId, ...values })).items.at(-1).id });
    const handleMove = (ids) => change('orderMenus', { id: venueId, ids });

    const renderMenu = ({ id, name, sections, updatedAt }, index) => (
        <ListRow
            key={id}
            title={name}
            subtitle={joinFacts(countOf(countItems(sections), 'item'), `updated ${formatAgo(updatedAt)}`)}
            divider={index < menus.length - 1}
            right={
                isOrdering && menus.length > 1 ? (
                    <MoveButtons rows={menus} index={index} name={name} busy={isChanging} onMove={handleMove} />
                ) : undefined
            }
            onPress={() => open('EditMenu', { menuId: id })}
        />
    );

    const renderBody = () => (
        <>
            {menus.length > 0 ? (
                <Panel style={styles.menus}>{menus.map(renderMenu)}</Panel>
            ) : (
                <EmptyState
                    compact
                    icon={UtensilsCrossed}
                    title="No menus yet"
                    message="People find you by your dishes, and decide by your prices."
                />
            )}
            <View>
                <ListRow
                    icon={FileSpreadsheet}
                    title="Import a spreadsheet"
                    subtitle="CSV, TSV or Excel"
                    onPress={() => open('ImportMenu')}
                />
                <ListRow
                    icon={Plus}
                    title="Write a new menu"
                    subtitle="Food, drinks, lunch…"
                    onPress={() => setSheet('name')}
                />
                <ListRow
                    icon={FileText}
                    title={menuUrl ? 'Change your file or link' : 'Add a file or link'}
                    subtitle="A PDF, a photo or your own site"
                    onPress={() => setSheet('source')}
                />
                {menuUrl ? <MenuLink url={menuUrl} title="Open your file or link" divider /> : null}
                {menus.length > 0 && (
                    <ListRow icon={Eye} title="See it as a visitor" divider={false} onPress={() => open('Menu')} />
                )}
            </View>
        </>
    );

    const reorder = menus.length > 1 && (
        <IconButton
            icon={ArrowUpDown}
            label="Reorder"
            selected={isOrdering}
            color={isOrdering ? 'accent' : 'text'}
            onPress={() => setOrdering(!isOrdering)}
        />
    );

    return (
        <Screen title="Menus" subtitle={venueName} right={reorder}>
            <QueryState query={query}>{renderBody}</QueryState>
            {sheet === 'name' && (
                <NameSheet
                    title="New menu"
                    placeholder="Food, Drinks, Lunch…"
                    onSave={handleAdd}
                    onClose={closeSheet}
                />
            )}
            {sheet === 'source' && <MenuSourceSheet venueId={venueId} menuUrl={menuUrl} onClose={closeSheet} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    menus: { gap: 0, paddingVertical: space.xs },
});
