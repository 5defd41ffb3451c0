/*
 * JSON Schemas for replies. Only the fields that a shape names are sent, so a row's other columns cannot leak.
 * Everything is nullable because the serialiser would otherwise turn a null into 0 or "".
 */
const type = (name, more) => ({ type: name, nullable: true, ...more });

export const string = type('string');
export const integer = type('integer');
export const number = type('number');
export const boolean = type('boolean');
export const instant = type('string', { format: 'date-time' });

/** An object that is sent whole, such as a map keyed by weekday. */
export const anyObject = type('object', { additionalProperties: true });

export const object = (properties) => type('object', { properties });
export const array = (items) => type('array', { items });
export const extend = (shape, properties) => object({ ...shape.properties, ...properties });
export const page = (item, more) => object({ items: array(item), nextCursor: string, ...more });

export const person = object({ id: string, displayName: string, handle: string, avatarUrl: string });

export const media = object({
    id: string,
    type: string,
    url: string,
    thumbUrl: string,
    blurhash: string,
    width: integer,
    height: integer,
});
