import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { exactlyOnce } from '../../jobs/outbox.js';
import { continueCancelling, tellNewTime } from './eventChanges.js';
import { reconcilePayments } from './paying.js';
import { expireAllHolds } from './stock.js';

export const tasks = { cancelEvent: continueCancelling, newTime: exactlyOnce(tellNewTime) };

export const timers = [
    { name: 'reconcile payments', everyMs: 5000, run: reconcilePayments },
    { name: 'expire holds', everyMs: MINUTE_MS, run: expireAllHolds },
];
