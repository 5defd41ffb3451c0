import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { layout } from '../../styles';
import Picture from './Picture';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/** Pinch or tap twice to zoom. It pans only while zoomed, so that a swipe otherwise turns the page. */
export default function ZoomablePhoto({ media, isZoomed, onZoomChange }) {
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
    const scale = useSharedValue(1);
    // The share of the way to each edge, from -1 to 1, so that zooming out never leaves the photo off centre.
    const shift = useSharedValue({ x: 0, y: 0 });

    useEffect(() => {
        if (!isZoomed) scale.value = withTiming(1);
    }, [isZoomed, scale]);

    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => (scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE)))
        .onEnd(() => onZoomChange(scale.value > 1));
    const pan = Gesture.Pan()
        .runOnJS(true)
        .enabled(isZoomed)
        .onChange(({ changeX, changeY }) => {
            const slack = Math.max(scale.value - 1, 0.01) / 2;
            const { x, y } = shift.value;
            shift.value = {
                x: clamp(x + changeX / (width * slack), -1, 1),
                y: clamp(y + changeY / (height * slack), -1, 1),
            };
        });
    const doubleTap = Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(20)
        .onStart(({ x, y }) => {
            onZoomChange(!isZoomed);
            if (isZoomed) return;
            shift.value = { x: 1 - (2 * x) / width, y: 1 - (2 * y) / height };
            scale.value = withTiming(DOUBLE_TAP_SCALE);
        });

    const zoom = useAnimatedStyle(() => {
        const slack = (scale.value - 1) / 2;
        const { x, y } = shift.value;
        return {
            transform: [{ translateX: x * width * slack }, { translateY: y * height * slack }, { scale: scale.value }],
        };
    });

    return (
        <GestureDetector
            gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
            touchAction={isZoomed ? 'none' : 'pan-x'}
        >
            <View collapsable={false} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.frame}>
                <Animated.View style={[layout.fill, zoom]}>
                    <Picture media={media} fit="contain" style={layout.fill} />
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
});
