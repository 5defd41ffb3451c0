import { getDocumentAsync } from 'expo-document-picker';

/** Lets the person choose one file of these MIME types, or of any. Resolves with its asset, or null if they cancel. */
export async function pickDocument(type) {
    const { assets } = await getDocumentAsync({ type, base64: false });
    return assets?.[0] ?? null;
}
