import { DAY_MS } from '@city-plans/rules/constants.js';
import { pushNotice, removeOldNotices } from './service.js';

export const tasks = { notice: pushNotice };

export const timers = [{ name: 'remove old notices', everyMs: DAY_MS, run: removeOldNotices }];
