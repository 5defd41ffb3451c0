/** Phones read QR codes themselves, so there is nothing to load. */
export async function prepareQrReader() {}
