import fs from 'node:fs';
import dotenv from 'dotenv';
import { SetupError } from '../errors.js';
import { decodeText } from '../files/decodeText.js';

/** Adds a file's settings to those of the environment. Node's own reader drops a setting after a line of spaces. */
export function loadEnvFile(file) {
    try {
        dotenv.populate(process.env, dotenv.parse(decodeText(fs.readFileSync(file))));
    } catch (error) {
        throw new SetupError(`${file} can't be read: ${error.message}.`);
    }
}
