import { setStringAsync } from 'expo-clipboard';

export async function shareLink({ title, url }) {
    if (!navigator.share) return setStringAsync(url);
    // Closing the share sheet rejects.
    await navigator.share({ title, url }).catch(() => {});
    return false;
}
