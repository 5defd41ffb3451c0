import SearchX from 'lucide-react-native/icons/search-x';
import { useMenus } from '../../../hooks/useMenus';
import OwnedVenue from '../../business/OwnedVenue';
import EmptyState from '../../EmptyState';
import QueryState from '../../QueryState';
import Screen from '../../Screen';

/** Renders `children(menu)` once the menu that a route names has loaded; until then, a screen that says why not. */
export default function OwnMenu({ venueId, menuId, children }) {
    const query = useMenus(venueId);
    const menu = query.data?.items.find(({ id }) => id === menuId);
    const missing = (
        <Screen title="Menu">
            <QueryState query={query}>{() => <EmptyState icon={SearchX} title="This menu was deleted" />}</QueryState>
        </Screen>
    );
    return (
        <OwnedVenue venueId={venueId} title="Menu">
            {() => (menu ? children(menu) : missing)}
        </OwnedVenue>
    );
}
