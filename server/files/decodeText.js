import chardet from 'chardet';
import iconv from 'iconv-lite';

/** A file's text, whichever encoding it was saved in, without its byte-order mark. */
export const decodeText = (bytes) => iconv.decode(bytes, chardet.detect(bytes));
