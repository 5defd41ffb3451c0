import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { API_URL } from '../config';

/** Tells react-query when the phone goes on or off line and when the app comes forward. Returns how to stop. */
export function watchConnection() {
    // NetInfo would otherwise probe a Google host. Our own requests show soon enough whether the server answers.
    NetInfo.configure({
        reachabilityUrl: `${API_URL}/health`,
        reachabilityShouldRun: () => false,
        useNativeReachability: false,
    });
    const stopNetwork = NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
    const appState = AppState.addEventListener('change', (state) => {
        // iOS tells a sleeping app nothing of the network, so one that dozed off in a tunnel would stay offline.
        if (state === 'active') NetInfo.refresh();
        focusManager.setFocused(state === 'active');
    });

    return () => {
        stopNetwork();
        appState?.remove();
    };
}
