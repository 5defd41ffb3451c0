import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, space } from '../../styles';
import OpenLabel from '../hours/OpenLabel';
import Picture from '../media/Picture';
import PlaceFacts from '../places/PlaceFacts';
import Tappable from '../Tappable';
import Text from '../Text';
import PlaceTitle from './PlaceTitle';

const PICTURE = 84;

const WHY = {
    cuisine: (text) => `Cuisine: ${text}`,
    dish: (text) => `On the menu: ${text}`,
    event: (text) => `Event: ${text}`,
    typo: () => 'Similar spelling',
};

/** A place in a list, with its own side margins. `children` go under its facts, outside the part that opens it. */
export default function PlaceRow({ place, onOpen, children }) {
    const navigation = useNavigation();
    const why = WHY[place.match?.kind]?.(place.match.text);

    function handlePress() {
        onOpen?.();
        navigation.navigate('Place', { id: place.id });
    }

    return (
        <View style={styles.row}>
            <Tappable onPress={handlePress} style={styles.summary}>
                <Picture
                    media={place.cover}
                    category={place.category}
                    seed={place.id}
                    size="thumb"
                    style={styles.picture}
                />
                <View style={[layout.fill, layout.tight]}>
                    <PlaceTitle place={place} />
                    <PlaceFacts place={place} />
                    <OpenLabel openState={place.openState} />
                    {why && (
                        <Text variant="caption" numberOfLines={2}>
                            {why}
                        </Text>
                    )}
                </View>
            </Tappable>
            {children ? <View style={styles.extra}>{children}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { borderBottomWidth: 1, borderBottomColor: colors.chipBorder, backgroundColor: colors.row },
    summary: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
    picture: { width: PICTURE, height: PICTURE, borderRadius: radii.slot },
    extra: { paddingLeft: space.lg + PICTURE + space.md, paddingRight: space.lg, paddingBottom: space.md },
});
