import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { queryClient } from '../services/queryClient';
import { writeStored } from '../services/storage';
import { setToken } from '../services/token';

// Longer than the cache's delay before it is written to storage.
const STORAGE_SETTLES_MS = 400;

const pause = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

/** Starts the whole app `as` a person from `./server`, on a `tab`, or on a stack `route` with its `params`. */
export async function openApp({ as, tab = 'Feed', route, params, city = 'madrid' } = {}) {
    // Loaded late, so that a test file's own jest.mock calls come first.
    const App = require('../App').default;
    if (city) await writeStored('city', { cityId: city });
    if (as) await setToken(as.token);

    const tabs = { name: 'Tabs', params: { screen: tab } };
    render(<App initialState={{ routes: route ? [tabs, { name: route, params }] : [tabs] }} />);
    await pause(0);
}

/** As the system would: memory is lost and storage stays. */
export async function closeApp() {
    await pause(STORAGE_SETTLES_MS);
    cleanup();
    await queryClient.cancelQueries();
    queryClient.clear();
}

export const setOnline = (isOnline) => act(async () => onlineManager.setOnline(isOnline));

// A handler's own promise is not returned: it may be waiting for the answer to a dialog.
export async function press(name, role = 'button') {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(fields) {
    for (const [label, text] of Object.entries(fields)) fireEvent.changeText(await screen.findByLabelText(label), text);
}
