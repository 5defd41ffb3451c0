const KEPT = 1000;

/** Records the latest messages in `notify.sent`. People get them in the app's inbox and banners either way. */
export function createLocalNotify() {
    async function notify(userId, title, body, data) {
        if (notify.sent.push({ userId, title, body, data }) > KEPT) notify.sent.shift();
    }
    notify.sent = [];
    return notify;
}
