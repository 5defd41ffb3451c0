import Coffee from 'lucide-react-native/icons/coffee';
import Landmark from 'lucide-react-native/icons/landmark';
import Martini from 'lucide-react-native/icons/martini';
import Music from 'lucide-react-native/icons/music';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

export const CATEGORY_DETAILS = {
    restaurant: { label: 'Restaurant', plural: 'Restaurants', icon: Utensils },
    bar: { label: 'Bar', plural: 'Bars', icon: Martini },
    cafe: { label: 'Cafe', plural: 'Cafes', icon: Coffee },
    culture: { label: 'Culture', plural: 'Culture', icon: Landmark },
    outdoors: { label: 'Outdoors', plural: 'Outdoors', icon: Trees },
    nightlife: { label: 'Nightlife', plural: 'Nightlife', icon: Music },
};

export const CATEGORY_OPTIONS = Object.entries(CATEGORY_DETAILS).map(([value, { label, icon }]) => ({
    value,
    label,
    icon,
}));
