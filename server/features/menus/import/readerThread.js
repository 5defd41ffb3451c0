import { readMenuFile } from './readMenuFile.js';

// A Buffer arrives on another thread as a plain Uint8Array.
export default ({ bytes, options }) => readMenuFile(Buffer.from(bytes), options);
