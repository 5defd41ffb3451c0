import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { useMemo } from 'react';
import EmptyState from '../components/EmptyState';
import MenuBrowser from '../components/menus/MenuBrowser';
import MenuLink from '../components/menus/MenuLink';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { useMenus } from '../hooks/useMenus';
import { countItems } from '../utils/menus';
import { formatAgo } from '../utils/time';
import { joinFacts } from '../utils/words';

export default function MenuScreen({ route }) {
    const query = useMenus(route.params.venueId);
    const { items, menuUrl, venueName } = query.data ?? {};
    const menus = useMemo(() => items?.filter(({ sections }) => countItems(sections) > 0) ?? [], [items]);
    const updatedAt = menus
        .map((menu) => menu.updatedAt)
        .sort()
        .pop();
    const subtitle = venueName && joinFacts('Menu', updatedAt && `updated ${formatAgo(updatedAt)}`);

    if (menus.length > 0) return <MenuBrowser title={venueName} subtitle={subtitle} menus={menus} menuUrl={menuUrl} />;

    const empty = (
        <EmptyState icon={UtensilsCrossed} title="No menu yet" message="This place has not shared its menu." />
    );
    return (
        <Screen title={venueName ?? 'Menu'} subtitle={subtitle}>
            <QueryState query={query}>{() => (menuUrl ? <MenuLink url={menuUrl} /> : empty)}</QueryState>
        </Screen>
    );
}
