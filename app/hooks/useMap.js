import { boundsOf, zoomed } from '@city-plans/rules/map/camera.js';
import { MAX_MARKERS } from '@city-plans/rules/map/schemas.js';
import { MIN_SEARCH_LENGTH } from '@city-plans/rules/search/schemas.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useApiQuery } from './useApi';
import { useDebounced } from './useDebounced';

// Markers just off the screen are loaded too, so that a short pan shows no gap.
const MARGIN = 60;
const POINTS_A_MARKER = 52;

/** Keeps track of a MapCanvas: give `onLayout` to the view that it fills, and spread `canvas` once `size` is known. */
export function useMapView(initialCamera) {
    const ref = useRef(null);
    const [size, setSize] = useState(null);
    const [camera, setCamera] = useState(initialCamera);

    const moveTo = useCallback((next) => {
        setCamera(next);
        ref.current?.moveTo(next);
    }, []);

    // A screen that is covered by another is laid out with no width on the web.
    const onLayout = ({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height });

    return {
        size,
        camera,
        moveTo,
        zoomBy: (factor) => moveTo(zoomed(camera, factor)),
        onLayout,
        canvas: { ref, size, initialCamera: camera, onSettle: setCamera },
    };
}

function viewportQuery(camera, size) {
    const { west, south, east, north } = boundsOf(camera, size, MARGIN);
    const room = ((size.width + 2 * MARGIN) * (size.height + 2 * MARGIN)) / POINTS_A_MARKER ** 2;
    return {
        bbox: [west, south, east, north].map((edge) => edge.toFixed(5)).join(),
        limit: Math.min(MAX_MARKERS, Math.max(10, Math.round(room))),
    };
}

export function useMarkers({ camera, size }, filters) {
    const query = size && { ...viewportQuery(camera, size), ...filters };
    return useApiQuery(['venues', 'markers', query], '/venues/markers', {
        query,
        enabled: Boolean(size),
        placeholderData: keepPreviousData,
        gcTime: 60_000,
    });
}

export function useGeocode(city, text) {
    const query = { city, q: useDebounced(text.trim(), 300), limit: 5 };
    return useApiQuery(['geocode', query], '/geocode', { query, enabled: query.q.length >= MIN_SEARCH_LENGTH });
}

export function useDirections(venueId, position) {
    const query = { venueId, ...position };
    return useApiQuery(['directions', query], '/directions', { query });
}
