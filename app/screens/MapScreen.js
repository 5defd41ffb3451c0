import { CLOSEST_SPAN, panned, toScreen, zoomed } from '@city-plans/rules/map/camera.js';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CityChip from '../components/city/CityChip';
import LocationHelp from '../components/map/LocationHelp';
import MapButtons from '../components/map/MapButtons';
import MapCanvas from '../components/map/MapCanvas';
import MapFilters from '../components/map/MapFilters';
import MapStatus from '../components/map/MapStatus';
import PinPreview from '../components/map/PinPreview';
import PlacesHere from '../components/map/PlacesHere';
import { toMarkers } from '../components/map/toMarkers';
import Screen from '../components/Screen';
import Sheet from '../components/Sheet';
import Text from '../components/Text';
import { useCity } from '../context/CityContext';
import { useMapView, useMarkers } from '../hooks/useMap';
import { useSavedIds } from '../hooks/useMarks';
import { haptics } from '../services/haptics';
import { colors, layout, radii, space } from '../styles';

const CITY_SPAN = 0.028;
const NEARBY_SPAN = 0.016;
const CLUSTER_ZOOM = 2.8;
// Google's terms forbid covering its logo, which sits in this strip. The plain map's scale does too.
const LOGO_STRIP = 44;
const PREVIEW_HEIGHT = 140;

const cameraOn = ({ lat, lng }, span) => ({ lat, lng, span });

export default function MapScreen() {
    const { city, position, locate, locationStatus } = useCity();
    const map = useMapView(position ? cameraOn(position, NEARBY_SPAN) : cameraOn(city, CITY_SPAN));
    const [filters, setFilters] = useState({});
    const [chosen, setChosen] = useState(null);
    const [stack, setStack] = useState(null);
    const [showsHelp, setShowsHelp] = useState(false);
    const markers = useMarkers(map, filters);
    const savedIds = useSavedIds();

    // A new city, or starting to follow the viewer, moves the map. Their walking about does not.
    const home = `${city.id} ${Boolean(position)}`;
    const [shownHome, setShownHome] = useState(home);
    const { moveTo } = map;
    useEffect(() => {
        if (home === shownHome) return;
        setShownHome(home);
        setChosen(null);
        moveTo(position ? cameraOn(position, NEARBY_SPAN) : cameraOn(city, CITY_SPAN));
    }, [home, shownHome, city, position, moveTo]);

    const showCity = () => moveTo(cameraOn(city, CITY_SPAN));

    async function handleLocate() {
        const found = await locate();
        if (found) return moveTo(cameraOn(found, NEARBY_SPAN));
        showCity();
        setShowsHelp(true);
    }

    function handleFilters(next) {
        setChosen(null);
        setFilters(next);
    }

    function handlePin(pin) {
        haptics.light();
        setChosen(pin);
        const covered = toScreen(map.camera, map.size, pin).y - (map.size.height - LOGO_STRIP - PREVIEW_HEIGHT);
        if (covered > 0) moveTo(panned(map.camera, map.size, 0, -covered));
    }

    function handleCluster(cluster) {
        setChosen(null);
        if (map.camera.span < CLOSEST_SPAN * 2) setStack(cluster);
        else moveTo(zoomed(cameraOn(cluster, map.camera.span), CLUSTER_ZOOM));
    }

    const items = markers.data?.items ?? [];
    const drawn = toMarkers({
        items,
        position,
        chosenId: chosen?.id,
        savedIds,
        onPin: handlePin,
        onCluster: handleCluster,
    });
    const isFiltered = Object.values(filters).some(Boolean);

    return (
        <Screen title="Map" right={<CityChip />} scroll={false}>
            <MapFilters filters={filters} onChange={handleFilters} />
            <View testID="map-frame" onLayout={map.onLayout} style={layout.fill}>
                {map.size && (
                    <MapCanvas
                        {...map.canvas}
                        city={city}
                        markers={drawn}
                        onPress={() => setChosen(null)}
                        zoomsByWheel
                    />
                )}
                <MapButtons onZoom={map.zoomBy} onLocate={handleLocate} />
                <Text variant="caption" allowFontScaling={false} style={styles.credit}>
                    © OpenStreetMap contributors
                </Text>
                <View style={styles.foot}>
                    {chosen ? (
                        <PinPreview pin={chosen} />
                    ) : (
                        <MapStatus
                            markers={markers}
                            city={city}
                            onReset={isFiltered ? () => handleFilters({}) : null}
                            onGoHome={showCity}
                        />
                    )}
                </View>
            </View>
            <Sheet visible={Boolean(stack)} title="Places here" onClose={() => setStack(null)}>
                <PlacesHere bbox={stack?.bbox} filters={filters} />
            </Sheet>
            <Sheet visible={showsHelp} title={`Showing ${city.name}`} onClose={() => setShowsHelp(false)}>
                <LocationHelp status={locationStatus} />
            </Sheet>
        </Screen>
    );
}

const styles = StyleSheet.create({
    credit: {
        position: 'absolute',
        right: space.sm,
        bottom: space.sm,
        paddingHorizontal: space.sm,
        paddingVertical: 2,
        borderRadius: radii.price,
        backgroundColor: colors.ground,
        pointerEvents: 'none',
    },
    foot: { position: 'absolute', right: space.md, bottom: LOGO_STRIP, left: space.md },
});
