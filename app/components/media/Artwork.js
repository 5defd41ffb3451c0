import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Croissant from 'lucide-react-native/icons/croissant';
import Disc3 from 'lucide-react-native/icons/disc-3';
import HandPlatter from 'lucide-react-native/icons/hand-platter';
import Leaf from 'lucide-react-native/icons/leaf';
import Palette from 'lucide-react-native/icons/palette';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import Wine from 'lucide-react-native/icons/wine';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { CATEGORY_DETAILS } from '../../constants/categories';
import { colors, layout } from '../../styles';
import { artworkPalettes } from '../../styles/artwork';
import { MOTIFS } from './artworkMotifs';

const MORE_EMBLEMS = {
    restaurant: [ChefHat, HandPlatter, UtensilsCrossed],
    bar: [Wine],
    cafe: [Croissant],
    culture: [Palette],
    outdoors: [TreeDeciduous, Leaf],
    nightlife: [Disc3, AudioLines],
};

function chooser(seed) {
    let rest = [...seed].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 1_000_003, 7);
    return (options) => {
        const chosen = options[rest % options.length];
        rest = Math.floor(rest / options.length);
        return chosen;
    };
}

/** Fills its parent with a poster for the category. The same `seed` always gives the same one. */
export default memo(function Artwork({ category, seed }) {
    const id = useId().replace(/\W/g, '');
    const kind = category in CATEGORY_DETAILS ? category : 'culture';
    const choose = chooser(seed ?? kind);
    const [shade, body, light] = choose(artworkPalettes[kind]);
    const { lit, far, near } = choose(MOTIFS);
    const Emblem = choose([CATEGORY_DETAILS[kind].icon, ...MORE_EMBLEMS[kind]]);

    return (
        <>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 400 250"
                preserveAspectRatio="xMidYMid slice"
                style={StyleSheet.absoluteFill}
            >
                <Defs>
                    <LinearGradient id={`${id}sky`} x1="0.3" y1="0" x2="0.5" y2="1">
                        <Stop offset="0" stopColor={shade} />
                        <Stop offset="0.75" stopColor={body} />
                    </LinearGradient>
                    <RadialGradient id={`${id}glow`}>
                        <Stop offset="0.15" stopColor={light} stopOpacity="0.55" />
                        <Stop offset="0.5" stopColor={light} stopOpacity="0.16" />
                        <Stop offset="1" stopColor={light} stopOpacity="0" />
                    </RadialGradient>
                    <LinearGradient id={`${id}disc`} x1="0" y1="0" x2="0" y2="1">
                        <Stop offset="0" stopColor={colors.white} />
                        <Stop offset="0.7" stopColor={light} />
                    </LinearGradient>
                </Defs>
                <Rect width="400" height="250" fill={`url(#${id}sky)`} />
                <Circle cx="200" cy="135" r="210" fill={`url(#${id}glow)`} />
                <Path d={lit} fill={light} fillOpacity="0.13" />
                <Path d={far} fill={shade} fillOpacity="0.45" />
                <Path d={near} fill={shade} fillOpacity="0.85" />
                <Circle cx="200" cy="125" r="62" fill="none" stroke={light} strokeOpacity="0.45" />
                <Circle cx="200" cy="125" r="54" fill={`url(#${id}disc)`} />
            </Svg>
            <View style={[StyleSheet.absoluteFill, layout.center]}>
                <Emblem size="24%" color={shade} strokeWidth={1.6} />
            </View>
        </>
    );
});
