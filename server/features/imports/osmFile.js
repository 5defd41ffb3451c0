import { foldText } from '@city-plans/rules/search/fold.js';
import { SetupError } from '../../errors.js';
import { decodeText } from '../../files/decodeText.js';
import { centreOfGeometry, positionFinder } from './osmPositions.js';

const EXPECTED = 'Expected Overpass JSON (with "elements") or GeoJSON (with "features").';
const TYPES_BY_INITIAL = { n: 'node', w: 'way', r: 'relation' };
const LONGITUDE_AND_LATITUDE = /CRS84|4326|4258/i;
const HSTORE_PAIR = /"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"/g;

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const plain = (value) => (['string', 'number'].includes(typeof value) ? foldText(String(value)) : '');

function withLowerCaseKeys(value) {
    const entries = Object.entries(isRecord(value) ? value : {});
    return Object.fromEntries(entries.map(([key, inner]) => [key.trim().toLowerCase(), inner]));
}

function parseJson(text) {
    const start = text.trimStart()[0];
    if (!start) throw new SetupError('The file is empty.');
    if (start === '<') throw new SetupError(`The file is XML or a web page. ${EXPECTED} Ask Overpass for [out:json].`);
    try {
        return JSON.parse(text);
    } catch (error) {
        const cause = start === '{' || start === '[' ? error.message.replace(/\s+/g, ' ') : EXPECTED;
        throw new SetupError(`The file is not valid JSON; it may be cut short or edited. ${cause}`);
    }
}

/** Tags as trimmed text under lower-case keys. Desktop GIS tools write `addr_street` for `addr:street`. */
function tagsFrom(...sources) {
    const tags = new Map();
    for (const [key, value] of sources.flatMap((source) => Object.entries(withLowerCaseKeys(source)))) {
        if (value == null || typeof value === 'object') continue;
        const text = typeof value === 'boolean' ? (value ? 'yes' : 'no') : String(value).trim();
        if (text) tags.set(key.replace(/^(addr|diet|contact)[_.]/, '$1:'), text);
    }
    return tags;
}

/** ogr2ogr packs all but the commonest tags into one `other_tags` text. */
const unpack = (hstore) =>
    Object.fromEntries(
        [...String(hstore ?? '').matchAll(HSTORE_PAIR)].map(([, key, value]) => [key, value.replace(/\\(.)/g, '$1')]),
    );

/** 'node/123' from any of the ways in which tools write an id. A bare number may be a row number, so it is no id. */
function osmRefFrom(type, id) {
    const match = /^(node|way|relation|[nwr]) ?(\d{1,18})$/.exec(plain(type) + plain(id));
    return match && `${TYPES_BY_INITIAL[match[1][0]]}/${match[2]}`;
}

function readFeature(feature) {
    const properties = withLowerCaseKeys(feature.properties);
    const type = properties.osm_type ?? properties['@type'] ?? properties.element_type ?? properties.type;
    const ids = [properties['@id'], properties.full_id, properties.osm_id, properties.osmid, properties.id, feature.id];
    return {
        ref: ids.map((id) => osmRefFrom('', id) ?? osmRefFrom(type, id)).find(Boolean) ?? null,
        tags: tagsFrom(properties, unpack(properties.other_tags), properties.tags),
        position: centreOfGeometry(withLowerCaseKeys(feature.geometry)),
    };
}

function readElements(elements) {
    const positionOf = positionFinder(elements);
    return elements.flatMap((element) => {
        const tags = tagsFrom(element.tags);
        // Untagged elements are the corners and outlines of other places.
        if (tags.size === 0) return [];
        return { ref: osmRefFrom(element.type, element.id), tags, position: positionOf(element) };
    });
}

function refuseUnusable({ remark, crs }) {
    if (/runtime error/i.test(JSON.stringify(remark))) {
        throw new SetupError(`Overpass did not finish this export: ${JSON.stringify(remark)}`);
    }
    if (crs && !LONGITUDE_AND_LATITUDE.test(JSON.stringify(crs))) {
        throw new SetupError('The positions are not longitude and latitude. Export the file again as EPSG:4326.');
    }
}

/** Reads an Overpass JSON or GeoJSON file into `[{ref, tags, position}]`; `ref` and `position` may be null. */
export function readOsmFile(bytes) {
    const parsed = parseJson(decodeText(bytes));
    const root = withLowerCaseKeys(parsed);
    refuseUnusable(root);

    const isFeature = (item) => 'properties' in item;
    const listed = root.elements ?? root.features ?? (isFeature(root) ? [root] : parsed);
    if (!Array.isArray(listed)) throw new SetupError(`The file holds no places. ${EXPECTED}`);

    const items = listed.map(withLowerCaseKeys);
    const records = items.some(isFeature) ? items.map(readFeature) : readElements(items);
    if (records.length === 0) throw new SetupError(`The file holds no tagged places. ${EXPECTED}`);
    return records;
}
