import EditMenuItemScreen from '../../screens/EditMenuItemScreen';
import EditMenuScreen from '../../screens/EditMenuScreen';
import EditMenusScreen from '../../screens/EditMenusScreen';
import ImportMenuScreen from '../../screens/ImportMenuScreen';
import MenuScreen from '../../screens/MenuScreen';

export default [
    { name: 'Menu', component: MenuScreen, path: 'app/place/:venueId/menu' },
    { name: 'EditMenus', component: EditMenusScreen, path: 'app/business/:venueId/menus' },
    { name: 'ImportMenu', component: ImportMenuScreen, path: 'app/business/:venueId/menu-import' },
    { name: 'EditMenu', component: EditMenuScreen, path: 'app/business/:venueId/menus/:menuId' },
    { name: 'EditMenuItem', component: EditMenuItemScreen, path: 'app/business/:venueId/menus/:menuId/item' },
];
