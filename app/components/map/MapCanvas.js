import Constants from 'expo-constants';
import { Platform } from 'react-native';
import GoogleMap from './GoogleMap';
import PlainMap from './PlainMap';

/**
 * The map. Google's needs a key at build time and crashes without one, so a keyless build draws the plain one.
 *
 *   initialCamera   `{lat, lng, span}`; the ref's `moveTo(camera)` moves it later
 *   size            `{width, height}`
 *   onSettle        called with the camera when the map comes to rest; Google's adds `{isGesture}`
 *   onPress         called with the `{lat, lng}` of a tap on the ground
 *   markers         `[{key, lat, lng, label, onPress, isRaised, anchorY, view}]`; the key must change with the look
 *   city            whose areas the plain map names
 *   landmarks       `[{name, lat, lng}]` that the plain map names too
 *   zoomsByWheel    for a map in a browser that is not inside something that scrolls
 */
export default Constants.expoConfig?.extra?.hasGoogleMaps?.[Platform.OS] ? GoogleMap : PlainMap;
