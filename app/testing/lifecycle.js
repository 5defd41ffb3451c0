import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setToken } from '../services/token';
import { closeApp } from './phone';

configure({ asyncUtilTimeout: 20_000 });

// Replies from a real server arrive when they like, so React's warning about updates outside act() says nothing.
const { error } = console;
jest.spyOn(console, 'error').mockImplementation((message, ...details) => {
    if (!/not wrapped in act|not configured to support act/.test(message)) error(message, ...details);
});

afterEach(async () => {
    await closeApp();
    onlineManager.setOnline(true);
    await setToken(null);
    await AsyncStorage.clear();
});
