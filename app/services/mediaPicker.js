import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const DENIED = { denied: true, assets: [] };

/** A browser's file chooser offers the camera by itself. */
export const hasCameraButton = Platform.OS !== 'web';

/**
 * Opens the `camera` or the `library`, and resolves with `{assets, denied}`. The system's library picker needs no
 * permission. Android 9 and older also ask for storage when the camera opens.
 */
export async function pickMedia(source, { limit, videos = false }) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return DENIED;
    try {
        const { assets } = await (source === 'camera'
            ? ImagePicker.launchCameraAsync({ quality: 0.85 })
            : ImagePicker.launchImageLibraryAsync({
                  mediaTypes: videos ? ['images', 'videos'] : ['images'],
                  allowsMultipleSelection: limit > 1,
                  selectionLimit: limit,
                  orderedSelection: true,
                  // An iPhone films in HEVC, which the server keeps as it is and many viewers cannot play.
                  preferredAssetRepresentationMode: 'compatible',
                  quality: 0.85,
              }));
        return { denied: false, assets: assets ?? [] };
    } catch (error) {
        if (/PERMISSION/.test(error.code)) return DENIED;
        throw error;
    }
}
