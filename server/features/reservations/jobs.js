import { MINUTE_MS } from '@city-plans/rules/constants.js';
import { declineUnanswered, sendReminders } from './timed.js';

export const timers = [
    { name: 'decline unanswered requests', everyMs: MINUTE_MS, run: declineUnanswered },
    { name: 'send reservation reminders', everyMs: MINUTE_MS, run: sendReminders },
];
