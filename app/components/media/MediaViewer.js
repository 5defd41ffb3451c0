import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../../styles';
import IconButton from '../IconButton';
import Overlay from '../Overlay';
import Text from '../Text';
import Pager from './Pager';
import Picture from './Picture';
import VideoPlayer from './VideoPlayer';
import ZoomablePhoto from './ZoomablePhoto';

/** Shows `media` full screen, starting at `index`. It is closed while `index` is null. */
export default function MediaViewer({ media, index = 0, onClose }) {
    if (!media?.[index]) return null;
    return (
        <Overlay label="Photos and videos" animationType="fade" onClose={onClose}>
            <Pages media={media} first={index} onClose={onClose} />
        </Overlay>
    );
}

function Pages({ media, first, onClose }) {
    const { top, bottom } = useSafeAreaInsets();
    const pager = useRef(null);
    const [index, setIndex] = useState(first);
    const [zoomedPage, setZoomedPage] = useState(null);

    function renderPage(item, page) {
        if (item.type !== 'video') {
            return (
                <ZoomablePhoto
                    media={item}
                    isZoomed={zoomedPage === page}
                    onZoomChange={(isZoomed) => setZoomedPage(isZoomed ? page : null)}
                />
            );
        }
        return page === index ? (
            <VideoPlayer media={item} />
        ) : (
            <Picture media={item} fit="contain" style={layout.fill} />
        );
    }

    function turnBy(step) {
        setZoomedPage(null);
        pager.current.turnTo(index + step);
    }

    return (
        <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
            <IconButton icon={X} label="Close" onPress={onClose} style={styles.close} />
            <View style={layout.fill}>
                <Pager
                    ref={pager}
                    items={media}
                    index={index}
                    onIndexChange={setIndex}
                    renderPage={renderPage}
                    scrollEnabled={zoomedPage === null}
                    tabIndex={0}
                />
            </View>
            {media.length > 1 && (
                <View style={[layout.between, styles.bar]}>
                    <IconButton icon={ChevronLeft} label="Previous" disabled={index === 0} onPress={() => turnBy(-1)} />
                    <Text variant="tab" aria-live="polite">{`${index + 1} of ${media.length}`}</Text>
                    <IconButton
                        icon={ChevronRight}
                        label="Next"
                        disabled={index === media.length - 1}
                        onPress={() => turnBy(1)}
                    />
                </View>
            )}
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.black },
    close: { alignSelf: 'flex-end', margin: space.md },
    bar: { padding: space.md },
});
