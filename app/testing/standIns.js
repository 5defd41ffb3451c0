// Stand-ins for what only a phone has. Everything else in a test is the real thing.
import 'react-native-gesture-handler/jestSetup';

for (const [name, value] of Object.entries(globalThis.nodeNetwork)) {
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

function mockView(testID) {
    const { createElement, useImperativeHandle } = require('react');
    const { View } = require('react-native');
    const ignoreCalls = new Proxy({}, { get: () => () => {} });
    return function StandIn({ ref, ...props }) {
        useImperativeHandle(ref, () => ignoreCalls);
        return createElement(View, { testID, ...props });
    };
}

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: box(900),
        measureFirstChildLayout: box(900),
        measureItemLayout: box(100),
    };
});

jest.mock('expo-secure-store', () => {
    const secrets = new Map();
    return {
        getItemAsync: async (key) => secrets.get(key) ?? null,
        setItemAsync: async (key, value) => void secrets.set(key, value),
        deleteItemAsync: async (key) => void secrets.delete(key),
    };
});
jest.mock('expo-crypto', () => {
    const { createHash, randomUUID } = require('node:crypto');
    const digestStringAsync = async (algorithm, text) => createHash(algorithm).update(text).digest('hex');
    return { randomUUID, digestStringAsync, CryptoDigestAlgorithm: { SHA256: 'sha256' } };
});
jest.mock('expo-camera', () => ({
    CameraView: mockView('camera'),
    useCameraPermissions: () => [{ granted: true, status: 'granted' }, jest.fn(), jest.fn()],
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({
    getCalendars: () => [{ uses24hourClock: true }],
    getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
}));
jest.mock('expo-linking', () => ({
    createURL: () => 'cityplans://',
    openURL: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-location', () => ({
    Accuracy: { Balanced: 3 },
    getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
    getLastKnownPositionAsync: jest.fn(async () => null),
    getCurrentPositionAsync: jest.fn(),
}));

jest.mock('react-native-maps', () => ({ __esModule: true, default: mockView('map'), Marker: mockView('marker') }));
jest.mock('expo-video', () => ({
    VideoView: mockView('video'),
    useVideoPlayer: () => ({ play() {}, pause() {}, addListener: () => ({ remove() {} }) }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: mockView('date-picker'),
    DateTimePickerAndroid: { open: jest.fn() },
}));
