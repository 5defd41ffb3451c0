import fs from 'node:fs';

const NAVIGATION = new URL('../../app/navigation/', import.meta.url);
const ROUTE = /\{[^{}]*\bpath: '([^']+)'[^{}]*\}/g;

/** The path of every tab and stack screen, by name. It is read from the source, since Node cannot load the screens. */
export const PATHS = Object.fromEntries(
    fs
        .readdirSync(NAVIGATION, { recursive: true })
        .filter((file) => file.endsWith('.js'))
        .flatMap((file) => [...fs.readFileSync(new URL(file, NAVIGATION), 'utf8').matchAll(ROUTE)])
        .map(([route, path]) => [route.match(/\bname: '(\w+)'/)[1], `/${path}`]),
);

/** The link to a screen. Those `params` that its path does not name go in the query. */
export function linkTo(name, params = {}) {
    const query = new URLSearchParams(params);
    const path = PATHS[name].replace(/:(\w+)/g, (_, param) => {
        query.delete(param);
        return params[param];
    });
    return query.size > 0 ? `${path}?${query}` : path;
}
