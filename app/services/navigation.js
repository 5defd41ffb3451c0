import { createNavigationContainerRef } from '@react-navigation/native';

const TAB_NAMES = ['Feed', 'Explore', 'Map', 'Tickets', 'Profile', 'Business'];

export const navigationRef = createNavigationContainerRef();

/** Opens a stack screen or a tab from anywhere. */
export function openScreen(screen, params) {
    if (!navigationRef.isReady()) return;
    if (TAB_NAMES.includes(screen)) navigationRef.navigate('Tabs', { screen, params }, { pop: true });
    else navigationRef.navigate(screen, params);
}
