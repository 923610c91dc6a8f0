import { strFromU8 } from 'fflate';
import { MESSAGES, TIMESTAMP_FIELD, type FitMessage, type FitMessageName } from './profile';
import {
  BASE_TYPES,
  COMPRESSED_TIMESTAMP_FLAG,
  CRC_BYTES,
  DATA_SIZE_OFFSET,
  DEFINITION_FLAG,
  DEVELOPER_FIELDS_FLAG,
  SIGNATURE,
  SIGNATURE_OFFSET,
  type BaseType,
  type FitField,
} from './protocol';

export type FitMessages = { [Name in FitMessageName]: FitMessage<Name>[] };

const DEFINITION_PREFIX_BYTES = 6;
const FIELD_DEFINITION_BYTES = 3;
const BASE_TYPE_NUMBER_MASK = 0x1f;
const COMPRESSED_TIME_MASK = 0x1f;

const MESSAGE_NAMES = Object.keys(MESSAGES) as FitMessageName[];
const BASE_TYPE_BY_NUMBER = new Map(Object.values(BASE_TYPES).map((type) => [type.id & BASE_TYPE_NUMBER_MASK, type]));

const indexFields = (fields: Record<string, FitField>) =>
  new Map(Object.entries(fields).map(([name, field]) => [field.number, { name, ...field }]));
const MESSAGE_BY_NUMBER = new Map(
  MESSAGE_NAMES.map((name) => [MESSAGES[name].number, { name, fields: indexFields(MESSAGES[name].fields) }]),
);
/** The timestamp of any message is the reference for the compressed timestamps after it. */
const UNKNOWN_MESSAGE = { name: null, fields: indexFields({ timestamp: TIMESTAMP_FIELD }) };

interface FieldLayout {
  field: FitField & { name: string };
  /** Relative to the first byte after the message header. */
  byteOffset: number;
  size: number;
  /** Null for a string. */
  baseType: BaseType | null;
}

interface Definition {
  name: FitMessageName | null;
  isLittleEndian: boolean;
  layouts: FieldLayout[];
  dataBytes: number;
  definitionBytes: number;
}

export function hasFitHeader(bytes: Uint8Array): boolean {
  const signature = String.fromCharCode(...bytes.subarray(SIGNATURE_OFFSET, SIGNATURE_OFFSET + SIGNATURE.length));
  return (bytes[0] === 12 || bytes[0] === 14) && signature === SIGNATURE;
}

/** Reads the definition message at `offset`. Returns null when `data` ends within it. */
function readDefinition(data: Uint8Array, offset: number): Definition | null {
  const fieldsStart = offset + DEFINITION_PREFIX_BYTES;
  const fieldsEnd = fieldsStart + data[fieldsStart - 1] * FIELD_DEFINITION_BYTES;
  const end =
    data[offset] & DEVELOPER_FIELDS_FLAG ? fieldsEnd + 1 + data[fieldsEnd] * FIELD_DEFINITION_BYTES : fieldsEnd;
  if (Number.isNaN(end) || end > data.length) return null;

  const isLittleEndian = data[offset + 2] === 0;
  const messageNumber = readInteger(data, offset + 3, BASE_TYPES.uint16, isLittleEndian);
  const { name, fields } = MESSAGE_BY_NUMBER.get(messageNumber) ?? UNKNOWN_MESSAGE;
  const layouts: FieldLayout[] = [];
  let dataBytes = 0;
  for (let i = fieldsStart; i < fieldsEnd; i += FIELD_DEFINITION_BYTES) {
    const field = fields.get(data[i]);
    const size = data[i + 1];
    const baseType = BASE_TYPE_BY_NUMBER.get(data[i + 2] & BASE_TYPE_NUMBER_MASK);
    if (field?.type === 'string' && size > 0) layouts.push({ field, byteOffset: dataBytes, size, baseType: null });
    else if (field && baseType && size >= baseType.size) layouts.push({ field, byteOffset: dataBytes, size, baseType });
    dataBytes += size;
  }
  for (let i = fieldsEnd + 1; i < end; i += FIELD_DEFINITION_BYTES) dataBytes += data[i + 1];
  return { name, isLittleEndian, layouts, dataBytes, definitionBytes: end - offset };
}

function readInteger(data: Uint8Array, offset: number, { size, min }: BaseType, isLittleEndian: boolean): number {
  let value = 0;
  for (let i = 0; i < size; i++) value = value * 256 + data[offset + (isLittleEndian ? size - 1 - i : i)];
  const isNegative = min < 0 && value >= -min;
  return isNegative ? value + 2 * min : value;
}

/** Reads the fields that start at `offset`. The first `omittedBytes` of the definition are absent from the data. */
function readValues(data: Uint8Array, offset: number, definition: Definition, omittedBytes: number) {
  const values: Record<string, number | string> = {};
  for (const { field, byteOffset, size, baseType } of definition.layouts) {
    if (byteOffset < omittedBytes) continue;
    const start = offset + byteOffset - omittedBytes;
    if (baseType) {
      const stored = readInteger(data, start, baseType, definition.isLittleEndian);
      if (stored !== baseType.invalid) values[field.name] = stored / field.scale - field.offset;
    } else {
      values[field.name] = strFromU8(data.subarray(start, start + size)).split('\0', 1)[0];
    }
  }
  return values;
}

/** A message with a compressed timestamp header omits a timestamp that is its definition's first field. */
const getLeadingTimestampBytes = ({ layouts: [first] }: Definition) =>
  first?.byteOffset === 0 && first.field.number === TIMESTAMP_FIELD.number ? first.size : 0;

/** Yields the messages of one file's `data`, up to the first that is incomplete or has no definition. */
function* readMessages(data: Uint8Array) {
  const definitions: (Definition | null | undefined)[] = [];
  let lastTimestamp: number | undefined;
  for (let offset = 0; offset < data.length;) {
    const header = data[offset];
    const isCompressed = (header & COMPRESSED_TIMESTAMP_FLAG) !== 0;
    const localType = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    const isDefinition = !isCompressed && (header & DEFINITION_FLAG) !== 0;
    if (isDefinition) definitions[localType] = readDefinition(data, offset);
    const definition = definitions[localType];
    if (!definition) return;
    if (isDefinition) {
      offset += definition.definitionBytes;
      continue;
    }

    const omittedBytes = isCompressed ? getLeadingTimestampBytes(definition) : 0;
    const endOffset = offset + 1 + definition.dataBytes - omittedBytes;
    if (endOffset > data.length) return;
    const values = readValues(data, offset + 1, definition, omittedBytes);
    if (isCompressed && lastTimestamp !== undefined) {
      values.timestamp = lastTimestamp + ((header - (lastTimestamp + TIMESTAMP_FIELD.offset)) & COMPRESSED_TIME_MASK);
    }
    if (typeof values.timestamp === 'number') lastTimestamp = values.timestamp;
    if (definition.name) yield { name: definition.name, values };
    offset = endOffset;
  }
}

/**
 * Decodes the messages that `MESSAGES` lists from a FIT file or a chain of them, and skips all others. Checksums are
 * ignored, so a file that is cut short gives what it holds. Returns null when one type exceeds `maxMessageCount`.
 */
export function decodeFitFile(bytes: Uint8Array, maxMessageCount: number): FitMessages | null {
  const messages: Record<string, object[]> = Object.fromEntries(MESSAGE_NAMES.map((name) => [name, []]));
  for (let rest = bytes; hasFitHeader(rest);) {
    const headerBytes = rest[0];
    // A device writes the data size last, so it is 0 in a file that was never finalized.
    const dataBytes = readInteger(rest, DATA_SIZE_OFFSET, BASE_TYPES.uint32, true) || rest.length;
    for (const { name, values } of readMessages(rest.subarray(headerBytes, headerBytes + dataBytes))) {
      if (messages[name].push(values) > maxMessageCount) return null;
    }
    rest = rest.subarray(headerBytes + dataBytes + CRC_BYTES);
  }
  return messages as FitMessages;
}
