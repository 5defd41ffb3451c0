import fs from 'node:fs';

const folder = new URL('./', import.meta.url);

async function loadAll(file) {
    const names = fs.readdirSync(folder).filter((name) => fs.existsSync(new URL(`${name}/${file}`, folder)));
    return Promise.all(names.sort().map(async (name) => ({ name, ...(await import(`./${name}/${file}`)) })));
}

/** The entries of every feature's routes.js. */
export async function loadRoutes() {
    const features = await loadAll('routes.js');
    return features.flatMap((feature) => feature.default.map((route) => ({ ...route, feature: feature.name })));
}

/** The outbox `tasks` and the `timers` of every feature's jobs.js. */
export async function loadJobs() {
    const features = await loadAll('jobs.js');
    return {
        tasks: Object.assign({}, ...features.map((feature) => feature.tasks)),
        timers: features.flatMap((feature) => feature.timers ?? []),
    };
}
