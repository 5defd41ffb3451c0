import { DAY_MS } from '@city-plans/rules/constants.js';
import { removeOldInteractions } from './service.js';

export const timers = [{ name: 'remove old interactions', everyMs: DAY_MS, run: removeOldInteractions }];
