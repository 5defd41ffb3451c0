import EditMenuItemScreen from '../../screens/EditMenuItemScreen';
import EditMenuScreen from '../../screens/EditMenuScreen';
import EditMenusScreen from '../../screens/EditMenusScreen';
import ImportMenuScreen from '../../screens/ImportMenuScreen';
import MenuScreen from '../../screens/MenuScreen';

export default [
    { name: 'Menu', getComponent: () => MenuScreen, path: 'app/place/:venueId/menu' },
    { name: 'EditMenus', getComponent: () => EditMenusScreen, path: 'app/business/:venueId/menus' },
    { name: 'ImportMenu', getComponent: () => ImportMenuScreen, path: 'app/business/:venueId/menu-import' },
    { name: 'EditMenu', getComponent: () => EditMenuScreen, path: 'app/business/:venueId/menus/:menuId' },
    { name: 'EditMenuItem', getComponent: () => EditMenuItemScreen, path: 'app/business/:venueId/menus/:menuId/item' },
];
