import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { removeExpired } from './service.js';

export const timers = [{ name: 'remove expired rows', everyMs: 10 * MINUTE_MS, run: removeExpired }];
