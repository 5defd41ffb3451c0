import { getThumbnailAsync } from 'expo-video-thumbnails';

/** A still from a picked video, as a part for a form. */
export async function makePoster({ uri }) {
    const still = await getThumbnailAsync(uri, { quality: 0.8 });
    return { uri: still.uri, name: 'poster.jpg', type: 'image/jpeg' };
}
