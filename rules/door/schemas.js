import { array, object, string } from 'yup';
import { id, instant, text } from '../fields.js';

export const SCANS_PER_SYNC = 200;

/** How much of a token's SHA-256, in hex, a door's list holds: 128 bits, at half the storage. */
export const TOKEN_HASH_LENGTH = 32;

// Long enough for any QR code that a camera might read; whatever is not a token is "Not a ticket".
const code = () => text(1, 4000).required().label('Ticket code');
const scanId = () => text(1, 100);

export const typedCode = object({ qrToken: code() });

export const scanInput = object({ postId: id().required(), qrToken: code(), scanId: scanId() });

const offlineScan = object({
    scanId: scanId().required(),
    tokenHash: string().length(TOKEN_HASH_LENGTH).required(),
    scannedAt: instant().required(),
});

export const syncInput = object({ postId: id().required(), scans: array(offlineScan).max(SCANS_PER_SYNC).required() });

export const staffInvitation = object({ handle: text(1, 40).required().label('Handle') });
