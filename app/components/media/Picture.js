import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { apiUrl } from '../../services/http';
import { colors, motion } from '../../styles';
import Artwork from './Artwork';

/**
 * A photo or a video's poster, cropped to the size that `style` gives it. With no `media`, or one that fails to load,
 * it shows the category's artwork, which `seed` (the place's id) varies. It is decoration: name what holds it.
 */
export default function Picture({ media, category, seed, size = 'full', fit = 'cover', style }) {
    const [failedPath, setFailedPath] = useState(null);
    const path = size === 'thumb' || media?.type === 'video' ? media?.thumbUrl : media?.url;
    const showsArtwork = !path || (category && path === failedPath);

    return (
        <View aria-hidden style={[styles.frame, fit === 'cover' && styles.backed, style]}>
            {showsArtwork ? (
                <Artwork category={category} seed={seed} />
            ) : (
                <Image
                    source={{ uri: apiUrl(path) }}
                    placeholder={
                        fit === 'cover' && media.blurhash ? { blurhash: media.blurhash, width: 12, height: 12 } : null
                    }
                    placeholderContentFit="cover"
                    contentFit={fit}
                    recyclingKey={path}
                    transition={motion.tabMs}
                    accessibilityLabel=""
                    draggable={false}
                    onError={() => setFailedPath(path)}
                    style={StyleSheet.absoluteFill}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' },
    backed: { backgroundColor: colors.card },
});
