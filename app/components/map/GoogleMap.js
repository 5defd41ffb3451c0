import { boundsOf } from '@city-plans/rules/map/camera.js';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { motion } from '../../styles';
import { googleMapStyle } from '../../styles/map';

const FIRST_PAINT_MS = 500;

function toRegion(camera, size) {
    const { south, north } = boundsOf(camera, size);
    return { latitude: camera.lat, longitude: camera.lng, latitudeDelta: north - south, longitudeDelta: camera.span };
}

export default function GoogleMap({ ref, initialCamera, size, markers = [], onSettle, onPress }) {
    const map = useRef(null);
    useImperativeHandle(ref, () => ({
        moveTo: (camera) => map.current?.animateToRegion(toRegion(camera, size), motion.detailMs),
    }));

    function handlePress({ nativeEvent: { action, coordinate } }) {
        if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }

    return (
        <MapView
            ref={map}
            provider="google"
            initialRegion={toRegion(initialCamera, size)}
            customMapStyle={googleMapStyle}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            onPress={handlePress}
            onRegionChangeComplete={(region, details) =>
                onSettle({ lat: region.latitude, lng: region.longitude, span: region.longitudeDelta }, details)
            }
            style={StyleSheet.absoluteFill}
        >
            {markers.map(({ key, ...marker }) => (
                <StillMarker key={key} {...marker} />
            ))}
        </MapView>
    );
}

/** A tracked marker is redrawn on every frame, and one that was never tracked can stay blank on Android. */
function StillMarker({ lat, lng, label, onPress, isRaised, anchorY = 0.5, view }) {
    const [isPainted, setPainted] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setPainted(true), FIRST_PAINT_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <Marker
            coordinate={{ latitude: lat, longitude: lng }}
            anchor={{ x: 0.5, y: anchorY }}
            zIndex={isRaised ? 1 : 0}
            tracksViewChanges={!isPainted}
            accessibilityLabel={label}
            onPress={onPress}
        >
            {view}
        </Marker>
    );
}
