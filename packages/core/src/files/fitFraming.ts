import { concatenateBytes } from '../track/inflate';
import { assertPointCount, FileError } from './errors';

const SIGNATURE = '.FIT';
const DATA_SIZE_OFFSET = 4;
const SIGNATURE_OFFSET = 8;
const CRC_BYTES = 2;
const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const FIELD_DEFINITION_BYTES = 3;
const TIMESTAMP_FIELD = 253;
const RECORD_MESSAGE = 20;

/** These bound the decoder's memory and time, which the size of the file does not: a message can be one byte. */
const MAX_MESSAGE_COUNT = 2_000_000;
const MAX_FIELD_COUNT = 20_000_000;

interface Definition {
  isRecord: boolean;
  fieldCount: number;
  dataBytes: number;
  /** The bytes that a message with a compressed timestamp header omits. */
  timestampBytes: number;
  /** The offset after the definition message. NaN or past the end when it is cut short. */
  endOffset: number;
}

interface Counts {
  messages: number;
  fields: number;
  records: number;
}

export function hasFitHeader(bytes: Uint8Array): boolean {
  const signature = String.fromCharCode(...bytes.subarray(SIGNATURE_OFFSET, SIGNATURE_OFFSET + SIGNATURE.length));
  return (bytes[0] === 12 || bytes[0] === 14) && signature === SIGNATURE;
}

function readDefinition(data: Uint8Array, offset: number): Definition {
  const [header, , isBigEndian, firstByte, secondByte, , firstField, firstFieldBytes] = data.subarray(
    offset,
    offset + 8,
  );
  const messageNumber = isBigEndian ? firstByte * 256 + secondByte : secondByte * 256 + firstByte;
  const definition = { isRecord: messageNumber === RECORD_MESSAGE, fieldCount: 0, dataBytes: 0, endOffset: offset + 5 };
  const fieldListCount = header & DEVELOPER_FIELDS_FLAG ? 2 : 1;
  for (let listIdx = 0; listIdx < fieldListCount; listIdx++) {
    const fieldCount = data[definition.endOffset++];
    for (let i = 0; i < fieldCount; i++)
      definition.dataBytes += data[definition.endOffset + i * FIELD_DEFINITION_BYTES + 1];
    definition.fieldCount += fieldCount;
    definition.endOffset += fieldCount * FIELD_DEFINITION_BYTES;
  }
  const startsWithTimestamp = data[offset + 5] > 0 && firstField === TIMESTAMP_FIELD;
  return { ...definition, timestampBytes: startsWithTimestamp ? firstFieldBytes : 0 };
}

/** Returns the length of the complete, well-framed messages at the start of `data`, and adds them to `counts`. */
function scanMessages(data: Uint8Array, counts: Counts): number {
  const definitions: (Definition | undefined)[] = [];
  let offset = 0;
  while (offset < data.length) {
    const header = data[offset];
    const isCompressed = (header & COMPRESSED_TIMESTAMP_FLAG) !== 0;
    const isDefinition = !isCompressed && (header & DEFINITION_FLAG) !== 0;
    const localType = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    if (isDefinition) definitions[localType] = readDefinition(data, offset);
    const definition = definitions[localType];
    if (!definition || (!isCompressed && !isDefinition && header & DEVELOPER_FIELDS_FLAG)) break;

    const dataEndOffset = offset + 1 + definition.dataBytes - (isCompressed ? definition.timestampBytes : 0);
    const endOffset = isDefinition ? definition.endOffset : dataEndOffset;
    if (!(endOffset <= data.length)) break;
    offset = endOffset;

    if (definition.isRecord && !isDefinition) assertPointCount(++counts.records);
    counts.fields += definition.fieldCount;
    if (++counts.messages > MAX_MESSAGE_COUNT || counts.fields > MAX_FIELD_COUNT) {
      throw new FileError('tooLarge', 'The file holds too much data for one activity');
    }
  }
  return offset;
}

/**
 * Returns one FIT file with every complete message of `bytes`, which may be cut short, never finalized or a chain of
 * files. The decoder refuses the first two and has no limits of its own, so the limits are enforced here.
 */
export function extractCompleteMessages(bytes: Uint8Array): ArrayBuffer {
  const counts = { messages: 0, fields: 0, records: 0 };
  const header = bytes.subarray(0, bytes[0]);
  const chunks = [header];
  for (let rest = bytes; hasFitHeader(rest);) {
    const headerBytes = rest[0];
    // A device writes the data size last, so it is 0 in a file that was never finalized.
    const dataBytes = new DataView(rest.buffer, rest.byteOffset).getUint32(DATA_SIZE_OFFSET, true) || rest.length;
    const data = rest.subarray(headerBytes, headerBytes + dataBytes);
    const completeBytes = scanMessages(data, counts);
    chunks.push(data.subarray(0, completeBytes));
    if (completeBytes < dataBytes) break;
    rest = rest.subarray(headerBytes + dataBytes + CRC_BYTES);
  }
  const { buffer } = concatenateBytes(chunks);
  new DataView(buffer).setUint32(DATA_SIZE_OFFSET, buffer.byteLength - header.length, true);
  return buffer;
}
