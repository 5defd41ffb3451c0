import { HOUR_MS } from '@city-plans/rules/constants.js';
import { removeExpiredFiles } from './service.js';

export const timers = [{ name: 'remove expired calendar files', everyMs: HOUR_MS, run: removeExpiredFiles }];
