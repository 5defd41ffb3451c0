import NetInfo from '@react-native-community/netinfo';
import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { createPermissionHook } from 'expo-modules-core';
import { AppState } from 'react-native';
import ScannerCamera from '../components/door/ScannerCamera';
import { watchConnection } from '../services/connection';
import { findPosition } from '../services/location';

const FOCUSED_SCREEN = { isFocused: () => true, addListener: () => () => {} };

async function leaveAndReturn() {
    const stop = watchConnection();
    const [, tell] = AppState.addEventListener.mock.lastCall;
    await act(async () => ['background', 'active'].forEach((state) => tell(state)));
    stop();
}

test('the scanner starts on return from Settings, where the camera was allowed', async () => {
    const getMethod = jest.fn(async () => ({ granted: false, status: 'denied' }));
    jest.spyOn(require('expo-camera'), 'useCameraPermissions').mockImplementation(createPermissionHook({ getMethod }));
    render(
        <NavigationContext value={FOCUSED_SCREEN}>
            <ScannerCamera />
        </NavigationContext>,
    );
    await screen.findByText('The camera is off');

    getMethod.mockResolvedValue({ granted: true, status: 'granted' });
    await leaveAndReturn();
    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('the network is read again when the app wakes', async () => {
    NetInfo.refresh.mockClear();
    await leaveAndReturn();
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('a position that nobody asked for opens no system dialog', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
    Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location is off'));

    expect(await findPosition({ ask: false })).toEqual({ status: 'unavailable', position: null });
    expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});
