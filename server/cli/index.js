#!/usr/bin/env node
import fs from 'node:fs';
import { program } from 'commander';
import { SetupError } from '../errors.js';
import { version } from '../version.js';
import { loadEnvFile } from './loadEnvFile.js';

const SETTINGS_HELP = `
Settings, from the environment or a .env file:
  PORT                  default 3000
  HOST                  default 127.0.0.1
  DATA_DIR              the embedded database and media; default ./city-plans-data
  DATABASE_URL          PostgreSQL, in place of the embedded database
  DATABASE_CONNECTIONS  default 10
  TRUST_PROXY           1 to take the client's address from one proxy's X-Forwarded-For
  REQUESTS_PER_MINUTE   from one address; default 3000
  ADAPTERS              a module that exports sendCode, payments or notify
  LOG_LEVEL             silent, error, warn (default) or info`;

// Each command loads only when it runs, so that --help answers at once.
const run =
    (file) =>
    async (...input) =>
        (await import(file)).default(...input);

program.name('city-plans').description('The City Plans server').version(version).addHelpText('afterAll', SETTINGS_HELP);

program
    .command('demo')
    .description('run a trial on this machine, with a demo city, test payments and the sign-in code 000000')
    .option('--empty', 'leave the demo city out')
    .option('--lan', 'also listen on the local network, for a phone; anyone there can use the demo accounts')
    .action(run('./demo.js'));

program.command('serve').description('run the real service, with no stand-ins or demo data').action(run('./serve.js'));

program
    .command('import-places')
    .description('load OpenStreetMap places; running it again updates them')
    .argument('<file>', 'Overpass JSON or GeoJSON')
    .requiredOption('--city <id>', 'the city, such as barcelona or mexico-city')
    .action(run('./importPlaces.js'));

program
    .command('add-operator')
    .description('let an account approve claims, verify venues and act on reports')
    .argument('<email>', "the account's e-mail address")
    .action(run('./addOperator.js'));

program
    .command('backup')
    .description('write all data and media to one file')
    .argument('<file>', 'the file to write')
    .action(run('./backup.js'));

program
    .command('restore')
    .description('load a backup into an empty database, embedded or PostgreSQL')
    .argument('<file>', 'a file that backup wrote')
    .action(run('./restore.js'));

try {
    if (fs.existsSync('.env')) loadEnvFile('.env');
    await program.parseAsync();
} catch (error) {
    console.error(error instanceof SetupError ? `city-plans: ${error.message}` : error);
    process.exit(1);
}
