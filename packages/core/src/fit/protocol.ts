export const SIGNATURE = '.FIT';
export const SIGNATURE_OFFSET = 8;
export const DATA_SIZE_OFFSET = 4;
export const CRC_BYTES = 2;

export const COMPRESSED_TIMESTAMP_FLAG = 0x80;
export const DEFINITION_FLAG = 0x40;
export const DEVELOPER_FIELDS_FLAG = 0x20;

/** The integer base types. `invalid` is the value that marks a missing field. */
export const BASE_TYPES = {
  enum: { id: 0x00, size: 1, min: 0, invalid: 0xff },
  sint8: { id: 0x01, size: 1, min: -0x80, invalid: 0x7f },
  uint8: { id: 0x02, size: 1, min: 0, invalid: 0xff },
  sint16: { id: 0x83, size: 2, min: -0x8000, invalid: 0x7fff },
  uint16: { id: 0x84, size: 2, min: 0, invalid: 0xffff },
  sint32: { id: 0x85, size: 4, min: -0x80000000, invalid: 0x7fffffff },
  uint32: { id: 0x86, size: 4, min: 0, invalid: 0xffffffff },
  byte: { id: 0x0d, size: 1, min: 0, invalid: 0xff },
};
export const STRING_TYPE_ID = 0x07;

export type BaseTypeName = keyof typeof BASE_TYPES;
export type BaseType = (typeof BASE_TYPES)[BaseTypeName];

/** A numeric field is stored as round((value + `offset`) × `scale`). */
export interface FitField<Type = BaseTypeName | 'string'> {
  number: number;
  type: Type;
  scale: number;
  offset: number;
}

export interface FitMessageType {
  number: number;
  fields: Record<string, FitField>;
}

/** One message of `Type`, by field name. */
export type FitValues<Type extends FitMessageType> = {
  [Name in keyof Type['fields']]?: Type['fields'][Name] extends FitField<'string'> ? string : number;
};
