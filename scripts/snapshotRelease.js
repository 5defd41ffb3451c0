import fs from 'node:fs';
import path from 'node:path';
import { writeBackup } from '../server/backup/writeBackup.js';
import { claimData } from '../server/db/marks.js';
import { allRows } from '../server/testing/contents.js';
import { startTestServer } from '../server/testing/testServer.js';
import { fillSampleCity } from '../server/upgrades/testing/sampleCity.js';
import { RELEASES, unpackBackup } from '../server/upgrades/testing/snapshot.js';
import { version } from '../server/version.js';

// Keeps a small database made by this version, which every later version must open whole.
const folder = path.join(RELEASES, version);
if (fs.existsSync(folder)) {
    console.error(`${version} has a snapshot already, and it must not change. Raise the version in package.json.`);
    process.exit(1);
}

const server = await startTestServer({ adapters: { sendCode: async () => {} } });
try {
    await claimData(server.db, 'demo');
    await fillSampleCity(server);
    const empty = Object.entries(await allRows(server.db)).filter(([, rows]) => rows.length === 0);
    if (empty.length > 0) throw new Error(`sampleCity.js must put a row in: ${empty.map(([name]) => name).join(', ')}`);

    const file = path.join(server.config.dataDir, 'snapshot.backup');
    await writeBackup(server, file);
    await unpackBackup(file, folder);
    console.log(`Wrote ${path.relative('.', folder)}.`);
} finally {
    await server.close();
}
