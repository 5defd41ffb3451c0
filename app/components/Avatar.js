import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { apiUrl } from '../services/http';
import { colors, radii } from '../styles';
import Text from './Text';

/** Decoration only: the name always stands beside it or in its button's label. */
export default function Avatar({ person, size = 36, style }) {
    const [initial = '?'] = person?.displayName ?? '';
    return (
        <View aria-hidden style={[styles.ring, { width: size, height: size }, style]}>
            <Text bold allowFontScaling={false} style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}>
                {initial.toUpperCase()}
            </Text>
            {person?.avatarUrl ? (
                <Image source={apiUrl(person.avatarUrl)} accessibilityLabel="" alt="" style={StyleSheet.absoluteFill} />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.rule,
        backgroundColor: colors.primary,
    },
});
