import { strToU8, type Gunzip, type Inflate } from 'fflate';

/** Deflate expands at most about 1,000 times, so one input chunk yields at most about 16 MB. */
const INPUT_CHUNK_BYTES = 16_384;

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Decompresses `input`. Returns null as soon as the output exceeds `maxBytes`, and throws on invalid data. */
export function inflateWithLimit(
  Decompressor: typeof Inflate | typeof Gunzip,
  input: Uint8Array,
  maxBytes: number,
): Uint8Array | null {
  const chunks: Uint8Array[] = [];
  let outputBytes = 0;
  const stream = new Decompressor((chunk: Uint8Array) => {
    chunks.push(chunk);
    outputBytes += chunk.length;
  });
  for (let offset = 0; offset < input.length; offset += INPUT_CHUNK_BYTES) {
    const endOffset = offset + INPUT_CHUNK_BYTES;
    stream.push(input.subarray(offset, endOffset), endOffset >= input.length);
    if (outputBytes > maxBytes) return null;
  }
  return concatenateBytes(chunks);
}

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
