import { Platform, Share } from 'react-native';

/** Resolves with whether the link went to the clipboard instead, which the caller should then say. */
export async function shareLink({ title, url }) {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title} ${url}` });
    return false;
}
