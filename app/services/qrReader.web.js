/** expo-camera's decoder would come from a CDN. Use our server's copy, and load it before the signal can go. */
export async function prepareQrReader() {
    const { prepareZXingModule } = await import('barcode-detector');
    await prepareZXingModule({ overrides: { locateFile: () => '/zxing_reader.wasm' }, fireImmediately: true });
}
