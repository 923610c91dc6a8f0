import { strToU8 } from 'fflate';
import { concatenateBytes } from '../track/inflate';
import { truncateUtf8 } from './text';

/** FIT base types. `invalid` is the value that marks a missing field. */
const BASE_TYPES = {
  enum: { id: 0x00, size: 1, min: 0, invalid: 0xff },
  uint8: { id: 0x02, size: 1, min: 0, invalid: 0xff },
  uint16: { id: 0x84, size: 2, min: 0, invalid: 0xffff },
  sint32: { id: 0x85, size: 4, min: -0x80000000, invalid: 0x7fffffff },
  uint32: { id: 0x86, size: 4, min: 0, invalid: 0xffffffff },
};
const STRING_TYPE_ID = 0x07;
const MAX_STRING_BYTES = 254;

const HEADER_BYTES = 14;
const CRC_BYTES = 2;
const PROTOCOL_VERSION = 0x10;
const PROFILE_VERSION = 2100;
/** Every message uses local type 0, which each call of `encodeMessages` defines again. */
const DEFINITION_HEADER = 0x40;

/** A numeric field is stored as round((value + `offset`) × `scale`). */
export interface FitField {
  number: number;
  type: keyof typeof BASE_TYPES | 'string';
  scale?: number;
  offset?: number;
}

export interface FitMessageType<Name extends string> {
  number: number;
  fields: Record<Name, FitField>;
}

type FitValue = number | string | null | undefined;

const CRC_TABLE = Uint16Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
  return crc;
});

function computeCrc(bytes: Uint8Array, length: number): number {
  let crc = 0;
  for (let i = 0; i < length; i++) crc = (crc >>> 8) ^ CRC_TABLE[(crc ^ bytes[i]) & 0xff];
  return crc;
}

interface FieldEncoder {
  typeId: number;
  size: number;
  /** Writes the field of each message, the first at `offset` and the others `stride` bytes apart. */
  writeValues(output: Uint8Array, offset: number, stride: number): void;
}

function createFieldEncoder({ type, scale = 1, offset: valueOffset = 0 }: FitField, values: FitValue[]): FieldEncoder {
  if (type === 'string') {
    const strings = values.map((value) => strToU8(truncateUtf8(String(value ?? ''), MAX_STRING_BYTES)));
    return {
      typeId: STRING_TYPE_ID,
      size: Math.max(...strings.map(({ length }) => length)) + 1,
      writeValues: (output, offset, stride) => strings.forEach((bytes, i) => output.set(bytes, offset + i * stride)),
    };
  }
  const { id, size, min, invalid } = BASE_TYPES[type];
  function writeValues(output: Uint8Array, offset: number, stride: number): void {
    for (let i = 0; i < values.length; i++, offset += stride) {
      const value = values[i];
      const scaled = typeof value === 'number' ? Math.round((value + valueOffset) * scale) : invalid;
      const stored = scaled >= min && scaled < invalid ? scaled : invalid;
      for (let byteIdx = 0; byteIdx < size; byteIdx++) output[offset + byteIdx] = stored >> (8 * byteIdx);
    }
  }
  return { typeId: id, size, writeValues };
}

/** Encodes a definition and one little-endian data message for each row. A field that no row has is omitted. */
export function encodeMessages<Name extends string>(
  messageType: FitMessageType<Name>,
  rows: Partial<Record<NoInfer<Name>, FitValue>>[],
): Uint8Array {
  const fields = (Object.keys(messageType.fields) as Name[]).flatMap((name) => {
    const field = messageType.fields[name];
    const values = rows.map((row) => row[name]);
    const hasValues = values.some((value) => value !== undefined && value !== null);
    return hasValues ? [{ number: field.number, ...createFieldEncoder(field, values) }] : [];
  });
  const definition = [
    ...[DEFINITION_HEADER, 0, 0, messageType.number & 0xff, messageType.number >> 8, fields.length],
    ...fields.flatMap(({ number, size, typeId }) => [number, size, typeId]),
  ];
  const messageBytes = fields.reduce((sum, { size }) => sum + size, 1);
  const output = new Uint8Array(definition.length + rows.length * messageBytes);
  output.set(definition);
  let offset = definition.length + 1;
  for (const field of fields) {
    field.writeValues(output, offset, messageBytes);
    offset += field.size;
  }
  return output;
}

/** Adds the file header and checksum to the results of `encodeMessages`. */
export function encodeFitFile(messages: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const file = concatenateBytes([new Uint8Array(HEADER_BYTES), ...messages, new Uint8Array(CRC_BYTES)]);
  const view = new DataView(file.buffer);
  view.setUint8(0, HEADER_BYTES);
  view.setUint8(1, PROTOCOL_VERSION);
  view.setUint16(2, PROFILE_VERSION, true);
  view.setUint32(4, file.length - HEADER_BYTES - CRC_BYTES, true);
  file.set(strToU8('.FIT'), 8);
  for (const crcOffset of [HEADER_BYTES - CRC_BYTES, file.length - CRC_BYTES]) {
    view.setUint16(crcOffset, computeCrc(file, crcOffset), true);
  }
  return file;
}
