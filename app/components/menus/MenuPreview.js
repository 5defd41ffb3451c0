import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import SectionHeading from '../SectionHeading';
import Text from '../Text';
import MenuItemRow from './MenuItemRow';
import MenuLink from './MenuLink';
import { usePhotoViewer } from './usePhotoViewer';

const SERVES_FOOD = ['restaurant', 'bar', 'cafe'];

export default function MenuPreview({ place }) {
    const navigation = useNavigation();
    const [viewer, openPhoto] = usePhotoViewer();
    const { menu, menuUrl, isOwner } = place;
    if (!menu) return null;

    const isEmpty = menu.itemCount === 0 && !menuUrl;
    if (isEmpty && !SERVES_FOOD.includes(place.category)) return null;

    const go = (screen) => () => navigation.navigate(screen, { venueId: place.id });
    const seeAll = menu.itemCount > 0 && { action: `See all ${menu.itemCount}`, onAction: go('Menu') };
    const add = isOwner && isEmpty && { action: 'Add a menu', onAction: go('EditMenus') };

    return (
        <View>
            <SectionHeading title="Menu" {...seeAll} {...add} />
            {menu.items.map((item) => (
                <MenuItemRow key={item.id} item={item} currency={item.currency} onOpenPhoto={openPhoto} />
            ))}
            {menuUrl ? <MenuLink url={menuUrl} /> : null}
            {isEmpty && <Text color="secondary">This place has not shared its menu yet.</Text>}
            {viewer}
        </View>
    );
}
