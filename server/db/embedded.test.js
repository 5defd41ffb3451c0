import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { throwawayData } from '../testing/dataFolders.js';
import { runCli } from '../testing/serverProcess.js';
import { openDatabase } from './index.js';

let data, database;
const query = async (text) => (await sql.raw(text).execute(database.db)).rows;

before(async () => {
    data = await throwawayData({ embedded: true });
    database = await openDatabase(readConfig(data.env));
});
after(async () => {
    await database.close();
    await data.discard();
});

test('a commit reaches the disk before it is acknowledged', async (t) => {
    const fsync = t.mock.method(fs, 'fsyncSync');
    await database.db.insertInto('marks').values({ name: 'written', value: 'yes' }).execute();
    assert.ok(fsync.mock.callCount() > 0);
});

test('a second process is turned away from the folder', async () => {
    const { code, output } = await runCli(['add-operator', 'ana@example.com'], data.env);
    assert.equal(code, 1);
    assert.match(output, /^city-plans: .* is in use by another city-plans process.*\n$/);
});

test('each query gets its own answer after others have failed', async () => {
    for (let n = 0; n < 20; n++) {
        await assert.rejects(sql`select 1 / ${0}::int`.execute(database.db), { code: '22012' });
        await assert.rejects(sql`select nothing where ${n} = 1`.execute(database.db), { code: '42703' });
        await assert.rejects(query('not sql'), { code: '42601' });
        assert.deepEqual((await sql`select ${n}::int as n`.execute(database.db)).rows, [{ n }]);
    }
});

test('upkeep frees the space of deleted rows', async () => {
    await query(`insert into marks select n::text, repeat('x', 200) from generate_series(1, 5000) n`);
    await query(`delete from marks`);
    await query('select pg_stat_force_next_flush()');
    await database.upkeep[0].run();
    assert.deepEqual(await query(`select pg_relation_size('marks') as bytes`), [{ bytes: 0 }]);
});
