import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { root } from './run.js';

const NOT_SOURCE = /^(node_modules|dist|testing|__tests__|\..*|.*\.test\.js)$/;

function addTo(hash, name) {
    const file = path.join(root, name);
    if (!fs.statSync(file).isDirectory()) return hash.update(name).update(fs.readFileSync(file));
    const entries = fs.readdirSync(file).filter((entry) => !NOT_SOURCE.test(entry));
    return entries.sort().reduce((sum, entry) => addTo(sum, `${name}/${entry}`), hash);
}

/** Tells whether `sources` have changed since `save` was last called for the stamp file `name`. */
export function stampOf(name, sources) {
    const file = path.join(root, name);
    const current = sources.reduce(addTo, createHash('sha1')).digest('hex');
    return {
        isFresh: fs.existsSync(file) && fs.readFileSync(file, 'utf8') === current,
        save: () => fs.writeFileSync(file, current),
    };
}
