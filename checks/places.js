// Imports two real cities with the command, on a new embedded database, and then imports them again.
import { throwawayData } from '../server/testing/dataFolders.js';
import { runCli } from '../server/testing/serverProcess.js';
import { placeFiles } from './support/placeFiles.js';

const LEAST_PLACES = { barcelona: 6800, copenhagen: 2400 };

const data = await throwawayData();

async function runImport(file, city) {
    const started = performance.now();
    const { code, output } = await runCli(['import-places', file, '--city', city], data.env);
    if (code !== 0) throw new Error(output);
    const [added, updated, unchanged, skipped] = /^Added .*/m.exec(output)[0].match(/\d+/g).map(Number);
    return { added, updated, unchanged, skipped, seconds: ((performance.now() - started) / 1000).toFixed(1) };
}

try {
    for (const { city, file } of placeFiles(process.argv[2])) {
        const first = await runImport(file, city.id);
        const again = await runImport(file, city.id);
        console.log(
            `${city.name}: ${first.added} places added and ${first.skipped} skipped in ${first.seconds} s; ` +
                `run again, ${again.added} added and ${again.updated} updated in ${again.seconds} s`,
        );
        if (first.added < LEAST_PLACES[city.id] || again.unchanged !== first.added) process.exitCode = 1;
    }
} finally {
    await data.discard();
}
