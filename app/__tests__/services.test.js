import { onlineManager } from '@tanstack/react-query';
import { http, apiUrl } from '../services/http';
import { openLink } from '../services/links';
import { openSocket } from '../services/socket';
import { getToken, setToken } from '../services/token';
import { addDays, formatDateTime, formatDay } from '../utils/time';

describe('a call', () => {
    let fetchSpy;
    beforeEach(() => (fetchSpy = jest.spyOn(globalThis, 'fetch')));
    afterEach(() => fetchSpy.mockRestore());

    const neverAnswer = (_url, { signal }) =>
        new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

    test('gives up after 15 seconds', async () => {
        jest.useFakeTimers();
        fetchSpy.mockImplementation(neverAnswer);
        const failed = jest.fn();
        http.get('/feed').catch(failed);

        await jest.advanceTimersByTimeAsync(14_999);
        expect(failed).not.toHaveBeenCalled();
        await jest.advanceTimersByTimeAsync(1);
        expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
    });

    test('is not sent while offline', async () => {
        onlineManager.setOnline(false);
        await expect(http.post('/saves', {})).rejects.toThrow("You're offline");
        expect(fetchSpy).not.toHaveBeenCalled();
    });

    test("turns a proxy's error page into a message fit to show", async () => {
        fetchSpy.mockResolvedValue({ status: 502, text: async () => '<h1>Bad Gateway</h1>' });
        await expect(http.get('/feed')).rejects.toMatchObject({ status: 502, code: 'server_error' });
    });

    test("carries the server's code and fields", async () => {
        await expect(http.post('/auth/signup', { email: 'nobody' })).rejects.toMatchObject({
            code: 'invalid_input',
            fields: { email: expect.stringContaining('email address') },
        });
    });

    test('that is refused an old token leaves a newer session alone', async () => {
        await setToken('old');
        const refused = http.get('/me', {}, { background: true });
        await setToken('new');
        await expect(refused).rejects.toMatchObject({ status: 401 });
        expect(getToken()).toBe('new');
    });
});

test('a dropped socket comes back ever more slowly, until the session has ended', () => {
    jest.useFakeTimers();
    const sockets = [];
    const stub = jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => {
        sockets.push({ close() {} });
        return sockets.at(-1);
    });
    const onSignedOut = jest.fn();
    const stop = openSocket('token', { onSignedOut });

    const waits = Array.from({ length: 9 }, () => {
        const droppedAt = Date.now();
        sockets.at(-1).onclose({ code: 1006 });
        jest.advanceTimersToNextTimer();
        return Date.now() - droppedAt;
    });
    expect(sockets).toHaveLength(10);
    expect(waits[0]).toBeLessThanOrEqual(500);
    expect(waits.at(-1)).toBeGreaterThanOrEqual(15_000);
    expect(waits.at(-1)).toBeLessThanOrEqual(30_000);

    sockets.at(-1).onclose({ code: 4401 });
    jest.runAllTimers();
    expect(onSignedOut).toHaveBeenCalled();
    expect(sockets).toHaveLength(10);
    stop();
    stub.mockRestore();
});

test('a query string keeps zero and false, drops blanks and escapes the rest', () => {
    const url = apiUrl('/venues', { q: 'a&b', lat: 0, openNow: false, area: '', city: null, diets: [] });
    expect(url).toMatch(/\/venues\?q=a%26b&lat=0&openNow=false$/);
});

test("a place's link cannot run a script", async () => {
    expect(await openLink('javascript:alert(1)')).toBe(false);
    expect(await openLink('https://example.com')).toBe(true);
});

test("a venue's wall clock is shown as it is, also in the hour that a clock change skips", () => {
    expect(formatDateTime('2027-03-28T02:30')).toBe('Sun 28 Mar, 02:30');
    expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
    expect(formatDay('2028-01-01T00:30', '2027-12-31')).toBe('Tomorrow');
});
