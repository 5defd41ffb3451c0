import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setToken } from '../services/token';
import { closeApp } from './phone';

configure({ asyncUtilTimeout: 20_000 });

function silence(level, pattern) {
    const print = globalThis.console[level];
    jest.spyOn(console, level).mockImplementation((message, ...details) => {
        if (!pattern.test(message)) print(message, ...details);
    });
}

// Replies from a real server arrive when they like, and the test renderer has no native views.
silence('error', /not wrapped in act|not configured to support act/);
silence('warn', /Couldn't find the scrollable node handle/);

afterEach(async () => {
    jest.useRealTimers();
    await closeApp();
    onlineManager.setOnline(true);
    await setToken(null);
    await AsyncStorage.clear();
});
