import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, sizes, space } from '../../styles';
import Badge from '../Badge';
import Tappable from '../Tappable';
import { mediaName } from './mediaName';
import MediaViewer from './MediaViewer';
import Pager from './Pager';
import Picture from './Picture';
import PlayMark from './PlayMark';

/** The edge-to-edge pictures at the head of a screen. It runs under the status bar, and a tap opens the viewer. */
export default function MediaCarousel({ media, category, seed, style }) {
    const { top } = useSafeAreaInsets();
    const [page, setPage] = useState(0);
    const [viewed, setViewed] = useState(null);
    const frame = [{ height: sizes.hero + top }, style];
    if (!media?.length) return <Picture category={category} seed={seed} style={frame} />;

    const index = Math.min(page, media.length - 1);
    const renderPage = (item, at) => (
        <Tappable
            label={`Open ${mediaName(item, at)} of ${media.length}`}
            onPress={() => setViewed(at)}
            style={layout.fill}
        >
            <Picture media={item} category={category} seed={seed} style={layout.fill} />
            {item.type === 'video' && <PlayMark />}
        </Tappable>
    );

    return (
        <View style={frame}>
            <Pager items={media} index={index} onIndexChange={setPage} renderPage={renderPage} />
            {media.length > 1 && <Badge tone="overlay" title={`${index + 1}/${media.length}`} style={styles.count} />}
            <MediaViewer media={media} index={viewed} onClose={() => setViewed(null)} />
        </View>
    );
}

const styles = StyleSheet.create({
    count: { position: 'absolute', right: space.md, bottom: space.md, pointerEvents: 'none' },
});
