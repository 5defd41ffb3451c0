const listOf = (value) => (Array.isArray(value) ? value : []);

/** Some tools quote their numbers. Number() alone would read null and '' as 0. */
const toNumber = (value) => (typeof value === 'number' || (typeof value === 'string' && value.trim()) ? +value : NaN);

function pointAt(latitude, longitude) {
    const [lat, lng] = [toNumber(latitude), toNumber(longitude)];
    return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

const pointOf = (value) => pointAt(value?.lat, value?.lon);

/** The middle of the bounding box, which is also what Overpass calls a way's centre. */
function centreOf(candidates) {
    const points = candidates.filter(Boolean);
    if (points.length === 0) return null;
    const middle = (axis) => {
        const values = points.map((point) => point[axis]).sort((a, b) => a - b);
        return Number(((values[0] + values.at(-1)) / 2).toFixed(7));
    };
    return { lat: middle('lat'), lng: middle('lng') };
}

const MULTI_POLYGON_DEPTH = 4;

function pointsIn(coordinates, depth = 1) {
    if (!Array.isArray(coordinates) || depth > MULTI_POLYGON_DEPTH) return [];
    if (!Array.isArray(coordinates[0])) return [pointAt(coordinates[1], coordinates[0])];
    return coordinates.flatMap((inner) => pointsIn(inner, depth + 1));
}

/** The centre of any GeoJSON geometry, or null. */
export function centreOfGeometry(geometry) {
    return centreOf([geometry, ...listOf(geometry.geometries)].flatMap((part) => pointsIn(part?.coordinates)));
}

/** Gives a function that places an Overpass element, whichever `out` mode wrote the file. */
export function positionFinder(elements) {
    const keyOf = (type, id) => `${String(type).toLowerCase()}/${id}`;
    const elementsByKey = new Map(elements.map((element) => [keyOf(element.type, element.id), element]));

    const outlineOf = (element) => [
        pointOf(element),
        pointOf(element?.center),
        pointAt(element?.bounds?.minlat, element?.bounds?.minlon),
        pointAt(element?.bounds?.maxlat, element?.bounds?.maxlon),
        ...listOf(element?.geometry).map(pointOf),
        ...listOf(element?.nodes).map((id) => pointOf(elementsByKey.get(keyOf('node', id)))),
    ];
    const membersOf = (element) =>
        listOf(element.members).flatMap((member) => [member, elementsByKey.get(keyOf(member?.type, member?.ref))]);

    return (element) => centreOf([element, ...membersOf(element)].flatMap(outlineOf));
}
