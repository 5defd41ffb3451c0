// Gestures need no root in a browser, and the library's would load all of Reanimated before the first screen.
export { View as default } from 'react-native';
