import { strToU8 } from 'fflate';
import { concatenateBytes, truncateUtf8 } from '../bytes';
import {
  BASE_TYPES,
  CRC_BYTES,
  DATA_SIZE_OFFSET,
  DEFINITION_FLAG,
  SIGNATURE,
  SIGNATURE_OFFSET,
  STRING_TYPE_ID,
  type FitField,
  type FitMessageType,
  type FitValues,
} from './protocol';

const MAX_STRING_BYTES = 254;

const HEADER_BYTES = 14;
const PROTOCOL_VERSION = 0x10;
const PROFILE_VERSION = 2100;

type FitValue = number | string | undefined;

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

function createFieldEncoder({ type, scale, offset: valueOffset }: FitField, values: FitValue[]): FieldEncoder {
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

/**
 * Encodes a definition and one little-endian data message for each row, all with local type 0. A field that no row
 * has is omitted, and a value outside its field's range is stored as missing.
 */
export function encodeMessages<Type extends FitMessageType>(messageType: Type, rows: FitValues<Type>[]): Uint8Array {
  const fields = Object.entries(messageType.fields).flatMap(([name, field]) => {
    const values = rows.map((row) => row[name]);
    const hasValues = values.some((value) => value !== undefined);
    return hasValues ? [{ number: field.number, ...createFieldEncoder(field, values) }] : [];
  });
  const definition = [
    ...[DEFINITION_FLAG, 0, 0, messageType.number & 0xff, messageType.number >> 8, fields.length],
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
  view.setUint32(DATA_SIZE_OFFSET, file.length - HEADER_BYTES - CRC_BYTES, true);
  file.set(strToU8(SIGNATURE), SIGNATURE_OFFSET);
  for (const crcOffset of [HEADER_BYTES - CRC_BYTES, file.length - CRC_BYTES]) {
    view.setUint16(crcOffset, computeCrc(file, crcOffset), true);
  }
  return file;
}
