import { filterSections } from '@city-plans/rules/menus/filter.js';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles';
import { toMenuRows } from '../../utils/menus';
import { formatAgo } from '../../utils/time';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import Screen from '../Screen';
import SearchField from '../SearchField';
import Segments from '../Segments';
import Text from '../Text';
import MenuFilters from './MenuFilters';
import MenuLink from './MenuLink';
import MenuList from './MenuList';
import SectionChips from './SectionChips';
import { usePhotoViewer } from './usePhotoViewer';

const NO_FILTERS = { search: '', diets: [], allergens: [] };
const MOST_SEGMENTS = 3;
const VIEWABILITY = { itemVisiblePercentThreshold: 30, minimumViewTime: 50 };
const JUMP_SETTLES_MS = 500;

/** With several menus in one list, each heading says whose it is. */
const sectionsOf = (menus) =>
    menus.flatMap(({ name, currency, sections }) =>
        sections.map((section) => ({
            ...section,
            currency,
            name: menus.length > 1 ? [name, section.name].filter(Boolean).join(' · ') : section.name,
        })),
    );

/** The visitor's screen for `menus`, none of which is empty. A search looks through them all. */
export default function MenuBrowser({ menus, menuUrl, ...frame }) {
    const [isSearchOpen, setSearchOpen] = useState(false);
    const [menuId, setMenuId] = useState(null);
    const [filters, setFilters] = useState(NO_FILTERS);
    const [seenId, setSeenId] = useState(null);
    const [viewer, openPhoto] = usePhotoViewer();
    const list = useRef(null);
    const jumpedAt = useRef(0);

    const menu = menus.find(({ id }) => id === menuId) ?? menus[0];
    const applied = useDeferredValue(filters);
    const isSearching = applied.search.trim() !== '';
    const { sections, unknownCount } = useMemo(
        () => filterSections(sectionsOf(isSearching ? menus : [menu]), applied),
        [menus, menu, applied, isSearching],
    );
    const rows = useMemo(() => toMenuRows(sections), [sections]);
    const named = isSearching ? [] : sections.filter(({ name }) => name);

    function showFromTop(change) {
        change();
        setSeenId(null);
        list.current?.scrollToOffset({ offset: 0, animated: false });
    }
    const handleFilter = (change) => showFromTop(() => setFilters({ ...filters, ...change }));

    function handleJump(id) {
        jumpedAt.current = Date.now();
        setSeenId(id);
        list.current.scrollToIndex({ index: rows.findIndex(({ key }) => key === id), animated: false });
    }

    // A short last section cannot reach the top, and its chip should stay chosen all the same.
    const handleScrolled = useCallback(({ viewableItems: [first] }) => {
        if (first?.item && Date.now() - jumpedAt.current > JUMP_SETTLES_MS) setSeenId(first.item.section.id);
    }, []);

    function handleToggleSearch() {
        setSearchOpen(!isSearchOpen);
        if (filters.search) handleFilter({ search: '' });
    }

    const searchButton = (
        <IconButton
            icon={isSearchOpen ? X : Search}
            label={isSearchOpen ? 'Close search' : 'Search'}
            onPress={handleToggleSearch}
        />
    );

    return (
        <Screen {...frame} right={searchButton} scroll={false}>
            <View style={[styles.controls, layout.divider]}>
                {isSearchOpen && (
                    <SearchField
                        autoFocus
                        label="Search the menu"
                        value={filters.search}
                        onChangeText={(search) => handleFilter({ search })}
                        style={layout.gutter}
                    />
                )}
                {menus.length > 1 && !isSearching && (
                    <MenuTabs menus={menus} value={menu.id} onChange={(id) => showFromTop(() => setMenuId(id))} />
                )}
                {named.length > 1 && (
                    <SectionChips sections={named} currentId={seenId ?? sections[0].id} onJump={handleJump} />
                )}
            </View>
            <MenuList
                ref={list}
                rows={rows}
                onOpenPhoto={openPhoto}
                viewabilityConfig={VIEWABILITY}
                onViewableItemsChanged={handleScrolled}
                ListHeaderComponent={
                    <MenuFilters menus={menus} filters={filters} unknownCount={unknownCount} onChange={handleFilter} />
                }
                ListHeaderComponentStyle={styles.filters}
                ListEmptyComponent={
                    <EmptyState
                        icon={SearchX}
                        title="Nothing matches"
                        message="Try other words, or fewer filters."
                        action="Show the whole menu"
                        onAction={() => handleFilter(NO_FILTERS)}
                    />
                }
                ListFooterComponent={
                    <View style={styles.footer}>
                        {menuUrl ? <MenuLink url={menuUrl} /> : null}
                        <Text variant="caption">{`Updated ${formatAgo(menu.updatedAt)}. Prices and allergens are as the venue gives them.`}</Text>
                    </View>
                }
            />
            {viewer}
        </Screen>
    );
}

function MenuTabs({ menus, value, onChange }) {
    if (menus.length <= MOST_SEGMENTS) {
        const options = menus.map(({ id, name }) => ({ value: id, label: name }));
        return <Segments options={options} value={value} onChange={onChange} style={styles.segments} />;
    }
    return (
        <ChipRow>
            {menus.map(({ id, name }) => (
                <Chip key={id} title={name} selected={id === value} onPress={() => onChange(id)} />
            ))}
        </ChipRow>
    );
}

const styles = StyleSheet.create({
    controls: { gap: space.xs, paddingBottom: space.sm },
    segments: { marginHorizontal: space.lg },
    filters: { paddingTop: space.sm },
    footer: { gap: space.sm, paddingTop: space.lg },
});
