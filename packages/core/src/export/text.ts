import { strToU8 } from 'fflate';

/** File systems allow 255 bytes. The rest is left for a suffix and an extension. */
const MAX_FILE_NAME_BYTES = 200;
/** Control and bidirectional characters, lone surrogates, and what paths or file URIs give a meaning. */
const UNSAFE_CHARACTERS = /[^\u0020-\u007e\u00a0-\ud7ff\ue000-\u{10ffff}]|[<>:"/\\|?*%#&\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** The longest prefix of `text` that takes at most `maxBytes` in UTF-8, without dividing a character. */
export function truncateUtf8(text: string, maxBytes: number): string {
  let prefix = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += strToU8(character).length;
    if (byteCount > maxBytes) break;
    prefix += character;
  }
  return prefix;
}

/** Converts any text to a file name, without an extension, that is safe on every platform and inside a zip. */
export function sanitizeFileName(text: string): string {
  const words = text.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const name = truncateUtf8(words, MAX_FILE_NAME_BYTES).replace(/^[. ]+|[. ]+$/g, '');
  return WINDOWS_DEVICE_NAME.test(name) ? `_${name}` : name || 'Untitled';
}
