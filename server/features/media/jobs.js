import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { REMOVE_FILE, sweepUploads } from './service.js';

export const tasks = { [REMOVE_FILE]: ({ adapters }, { name }) => adapters.media.remove(name) };

export const timers = [{ name: 'sweep unused uploads', everyMs: 10 * MINUTE_MS, run: sweepUploads }];
