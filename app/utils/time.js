import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import utc from 'dayjs/plugin/utc';
import { getCalendars } from 'expo-localization';

dayjs.extend(utc);
dayjs.extend(relativeTime);

export const USES_24_HOURS = getCalendars()[0]?.uses24hourClock !== false;

/** A venue's date or wall clock as a dayjs. It is read as UTC so that the phone's own clock changes cannot shift it. */
export const wallClock = (local) => dayjs.utc(local);

/** Takes 'HH:mm' or 'YYYY-MM-DDTHH:mm'. */
export const formatTime = (time) =>
    wallClock(`2000-01-01T${time.slice(-5)}`).format(USES_24_HOURS ? 'HH:mm' : 'h:mm A');

export const formatDate = (local) => wallClock(local).format('ddd D MMM');

export const formatDateTime = (local) => `${formatDate(local)}, ${formatTime(local)}`;

export const addDays = (date, days) => wallClock(date).add(days, 'day').format('YYYY-MM-DD');

export const phoneToday = () => dayjs().format('YYYY-MM-DD');

/** "Today", "Tomorrow" or the date. Pass the venue's `today` when it is known. */
export function formatDay(local, today = phoneToday()) {
    const date = local.slice(0, 10);
    if (date === today) return 'Today';
    return date === addDays(today, 1) ? 'Tomorrow' : formatDate(date);
}

/** A server clock that runs slightly ahead must not read "in a few seconds". */
export const formatAgo = (instant) => dayjs(Math.min(Date.parse(instant), Date.now())).fromNow();
