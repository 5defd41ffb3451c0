import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { allMedia, allRows, inspectData } from '../testing/contents.js';
import { throwawayData } from '../testing/dataFolders.js';
import { runCli, startServerProcess } from '../testing/serverProcess.js';

let source, target, file;

// The source is always embedded, so the run on PostgreSQL covers moving from one to the other.
before(async () => {
    source = await throwawayData({ demoCity: true, embedded: true });
    target = await throwawayData();
    file = path.join(source.env.DATA_DIR, 'city.backup');
    const { code, output } = await runCli(['backup', file], source.env);
    assert.equal(code, 0, output);
});
after(() => Promise.all([source.discard(), target.discard()]));

test('a cut or foreign file is refused in one line, and changes nothing', async () => {
    const whole = fs.readFileSync(file);
    for (const bytes of [whole.subarray(0, whole.length / 2), Buffer.from('not a backup')]) {
        fs.writeFileSync(`${file}.bad`, bytes);
        const { code, output } = await runCli(['restore', `${file}.bad`], target.env);
        assert.equal(code, 1);
        assert.match(output, /^city-plans: .* can't be read as a backup: .*\n$/);
    }
    assert.deepEqual((await inspectData(target.env, allRows)).users, []);
});

test('restore brings back every row and media file, and the server carries on from there', async () => {
    const { code, output } = await runCli(['restore', file], target.env);
    assert.equal(code, 0, output);

    const rows = await inspectData(source.env, allRows);
    assert.ok(rows.venues.length > 50);
    assert.deepEqual(await inspectData(target.env, allRows), rows);
    assert.deepEqual(allMedia(target.env), allMedia(source.env));

    const server = await startServerProcess(target.env);
    const member = await server.signIn('member');
    const { id } = await server.openVenue(await server.signUp());
    await member.post('/reviews', { venueId: id, stars: 4, text: 'Written after the restore.' });
    assert.equal((await member.get(`/venues/${id}`)).ratingAvg, 4);
    await server.stop();
});

test('restore never overwrites data that is in use', async () => {
    const { code, output } = await runCli(['restore', file], source.env);
    assert.equal(code, 1);
    assert.match(output, /needs an unused database/);
});

test('a backup of a folder with no data leaves the last good one alone', async () => {
    const size = fs.statSync(file).size;
    const { code } = await runCli(['backup', file], { DATA_DIR: path.join(source.env.DATA_DIR, 'media') });
    assert.equal(code, 1);
    assert.equal(fs.statSync(file).size, size);
});
