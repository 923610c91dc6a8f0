import { truncateUtf8 } from '../bytes';

/** File systems allow 255 bytes. The rest is left for a suffix and an extension. */
const MAX_FILE_NAME_BYTES = 200;
/** Control and bidirectional characters, lone surrogates, and what paths or file URIs give a meaning. */
const UNSAFE_CHARACTERS = /[^\u0020-\u007e\u00a0-\ud7ff\ue000-\u{10ffff}]|[<>:"/\\|?*%#&\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Converts any text to a file name, without an extension, that is safe on every platform and inside a zip. */
export function sanitizeFileName(text: string): string {
  const words = text.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const name = truncateUtf8(words, MAX_FILE_NAME_BYTES).replace(/^[. ]+|[. ]+$/g, '');
  return WINDOWS_DEVICE_NAME.test(name) ? `_${name}` : name || 'Untitled';
}
