import { findCity } from '@city-plans/rules/cities/index.js';
import { distanceKm } from '@city-plans/rules/geo.js';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapView, useMarkers } from '../../hooks/useMap';
import { findPosition } from '../../services/location';
import { colors, layout, radii, space } from '../../styles';
import Text from '../Text';
import AddressSearch from './AddressSearch';
import LocationHelp from './LocationHelp';
import MapButtons from './MapButtons';
import MapCanvas from './MapCanvas';
import Pin, { MARKER_SIZE } from './Pin';

const STREET_SPAN = 0.008;
const LANDMARK_ROOM = 40;
const SAME_SPOT_KM = 0.002;

const isSameSpot = (a, b) => distanceKm(a, b) < SAME_SPOT_KM;
const round = (degrees) => Number(degrees.toFixed(6));

/** Chooses a venue's position by moving the map under a fixed pin. The map takes the room that the screen has. */
export default function PinPicker({ venue: { city: cityId, category, address }, value, onChange }) {
    const city = findCity(cityId);
    const { lat, lng } = value;
    const map = useMapView({ lat, lng, span: STREET_SPAN });
    const { camera, moveTo } = map;
    const [locationStatus, setLocationStatus] = useState(null);
    const landmarks = useMarkers(map, { limit: LANDMARK_ROOM }).data?.items.filter((marker) => marker.id);
    const agreed = useRef(value);

    function choose(spot) {
        agreed.current = { lat: round(spot.lat), lng: round(spot.lng) };
        onChange(agreed.current);
    }

    function goTo(spot, span = STREET_SPAN) {
        choose(spot);
        moveTo({ ...agreed.current, span });
    }

    function handleSettle(next, details) {
        map.canvas.onSettle(next);
        // Google's map also reports where it has put itself, which can be metres from where it was asked to go.
        if (details?.isGesture !== false && !isSameSpot(agreed.current, next)) choose(next);
    }

    async function handleLocate() {
        const { status, position } = await findPosition({ ask: true });
        setLocationStatus(status);
        if (position) goTo(position);
    }

    return (
        <View style={styles.picker}>
            <AddressSearch city={city} address={address} onPick={goTo} />
            <View onLayout={map.onLayout} style={styles.frame}>
                {map.size && (
                    <MapCanvas
                        {...map.canvas}
                        city={city}
                        landmarks={landmarks}
                        onSettle={handleSettle}
                        onPress={(spot) => goTo(spot, camera.span)}
                    />
                )}
                <View style={[StyleSheet.absoluteFill, layout.center, styles.pin]}>
                    <Pin category={category} isChosen />
                </View>
                <MapButtons onZoom={map.zoomBy} onLocate={handleLocate} />
            </View>
            <Text variant="meta">
                Drag or tap the map until the pin is on your entrance. Directions will lead there.
            </Text>
            <Text variant="caption" aria-live="polite">{`Pin at ${lat.toFixed(5)}, ${lng.toFixed(5)}`}</Text>
            <LocationHelp status={locationStatus} />
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { flexGrow: 1, gap: space.sm },
    frame: {
        flexGrow: 1,
        minHeight: 180,
        overflow: 'hidden',
        borderRadius: radii.panel,
        borderWidth: 1,
        borderColor: colors.chipBorder,
    },
    pin: { paddingBottom: MARKER_SIZE, pointerEvents: 'none' },
});
