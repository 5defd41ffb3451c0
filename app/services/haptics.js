import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { logger } from './logger';

const play = (effect, style) => () => {
    if (Platform.OS !== 'web') effect(style).catch(logger.warn);
};

export const haptics = {
    light: play(Haptics.impactAsync, Haptics.ImpactFeedbackStyle.Light),
    success: play(Haptics.notificationAsync, Haptics.NotificationFeedbackType.Success),
    error: play(Haptics.notificationAsync, Haptics.NotificationFeedbackType.Error),
};
