const GROUND = '#201925';
const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.cityplans';

const CAMERA_REASON = 'City Plans uses the camera to scan tickets at the door and to take photos that you add.';
const PHOTOS_REASON = 'City Plans opens your library so that you can choose photos and videos to add.';
const LOCATION_REASON = 'City Plans uses your location to show what is near you.';

module.exports = {
    name: 'City Plans',
    slug: 'city-plans',
    version: require('./package.json').version,
    scheme: 'cityplans',
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: GROUND,
    icon: './assets/icon.png',
    ios: { bundleIdentifier: IDENTIFIER, config: { usesNonExemptEncryption: false } },
    android: {
        package: IDENTIFIER,
        adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: GROUND },
        // Libraries and the template ask for these; the app uses none of them.
        blockedPermissions: [
            'android.permission.ACCESS_WIFI_STATE',
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_SETTINGS',
        ],
    },
    web: { output: 'single', favicon: './assets/icon.png', themeColor: GROUND },
    plugins: [
        ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: GROUND }],
        ['expo-camera', { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
        [
            'expo-image-picker',
            { photosPermission: PHOTOS_REASON, cameraPermission: CAMERA_REASON, microphonePermission: false },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission: LOCATION_REASON,
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                motionUsagePermission: false,
            },
        ],
        'expo-system-ui',
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'react-native-maps',
            {
                androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
                iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
            },
        ],
    ],
    extra: {
        hasGoogleMaps: {
            ios: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
            android: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
        },
    },
};
