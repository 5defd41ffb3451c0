import { fromScreen, panned, toScreen, zoomedAt } from '@city-plans/rules/map/camera.js';
import { useImperativeHandle, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useCamera } from '../../hooks/useCamera';
import { mapColors } from '../../styles/map';
import Tappable from '../Tappable';
import { MARKER_SIZE } from './Pin';
import PlainGround from './PlainGround';

const WHEEL_POINTS_A_DOUBLING = 300;
const CLICK_AFTER_DRAG_MS = 100;

/** A map with no tiles: area names and markers on a plain ground. It takes MapCanvas's props. */
export default function PlainMap({
    ref,
    initialCamera,
    size,
    city,
    landmarks,
    markers = [],
    onSettle,
    onPress,
    zoomsByWheel,
}) {
    const { camera, change, glideTo } = useCamera(initialCamera, onSettle);
    const draggedUntil = useRef(0);
    useImperativeHandle(ref, () => ({ moveTo: glideTo }));

    const pan = Gesture.Pan()
        .runOnJS(true)
        .minDistance(4)
        .averageTouches(true)
        .onStart(() => (draggedUntil.current = Infinity))
        .onChange(({ changeX, changeY }) => change((now) => panned(now, size, changeX, changeY)))
        .onEnd(() => (draggedUntil.current = Date.now() + CLICK_AFTER_DRAG_MS));
    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) =>
            change((now) => zoomedAt(now, size, scaleChange, { x: focalX, y: focalY })),
        );

    // A browser clicks whatever a drag began and ended on.
    const unlessDragged = (action) => (event) => Date.now() > draggedUntil.current && action?.(event);

    function handleGroundPress({ nativeEvent: { locationX, locationY, offsetX, offsetY } }) {
        onPress?.(fromScreen(camera, size, { x: locationX ?? offsetX, y: locationY ?? offsetY }));
    }

    function handleWheel({ currentTarget, clientX, clientY, deltaY }) {
        const { left, top } = currentTarget.getBoundingClientRect();
        change((now) =>
            zoomedAt(now, size, 2 ** (-deltaY / WHEEL_POINTS_A_DOUBLING), { x: clientX - left, y: clientY - top }),
        );
    }

    const placed = markers
        .map((marker) => ({ ...marker, ...toScreen(camera, size, marker) }))
        .filter(
            ({ x, y }) =>
                Math.abs(x - size.width / 2) < size.width / 2 + MARKER_SIZE &&
                Math.abs(y - size.height / 2) < size.height / 2 + MARKER_SIZE,
        );

    return (
        <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
            <View
                role="group"
                aria-label="Map"
                collapsable={false}
                onWheel={zoomsByWheel ? handleWheel : undefined}
                style={[StyleSheet.absoluteFill, styles.map]}
            >
                <PlainGround camera={camera} size={size} city={city} landmarks={landmarks} obstacles={placed} />
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={unlessDragged(handleGroundPress)}
                    style={StyleSheet.absoluteFill}
                />
                {placed.map(({ key, x, y, label, onPress: press, isRaised, anchorY = 0.5, view }) => {
                    const spot = [
                        styles.marker,
                        { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE * anchorY, zIndex: isRaised ? 1 : 0 },
                    ];
                    return press ? (
                        <Tappable key={key} label={label} onPress={unlessDragged(press)} style={spot}>
                            {view}
                        </Tappable>
                    ) : (
                        <View key={key} role="img" aria-label={label} style={[spot, styles.inert]}>
                            {view}
                        </View>
                    );
                })}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    map: { overflow: 'hidden', backgroundColor: mapColors.ground },
    marker: { position: 'absolute' },
    inert: { pointerEvents: 'none' },
});
