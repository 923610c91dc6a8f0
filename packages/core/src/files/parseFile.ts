import { Gunzip, strFromU8 } from 'fflate';
import { inflateWithLimit } from '../bytes';
import { hasFitHeader } from '../fit';
import { FileError, MAX_FILE_BYTES, MAX_UNPACKED_FILE_BYTES } from './errors';
import { parseFit } from './fit';
import { createGpxReader } from './gpx';
import { createTcxReader } from './tcx';
import type { ParsedFile } from './types';
import { parseXml, type XmlReader } from './xml';

const UNKNOWN_FORMAT_MESSAGE = 'This is not a FIT file, or a GPX or TCX file saved as UTF-8';
const XML_PREFIX_BYTES = 1024;

const isGzip = (bytes: Uint8Array) => bytes[0] === 0x1f && bytes[1] === 0x8b;
const isXml = (bytes: Uint8Array) => strFromU8(bytes.subarray(0, XML_PREFIX_BYTES)).trimStart().startsWith('<');

function decompressGzip(bytes: Uint8Array): Uint8Array {
  let content;
  try {
    content = inflateWithLimit(Gunzip, bytes, MAX_UNPACKED_FILE_BYTES);
  } catch {
    throw new FileError('unreadable', 'The gzip file is damaged or cut short');
  }
  if (!content) throw new FileError('tooLarge', `The file unpacks to more than ${MAX_UNPACKED_FILE_BYTES / 1e6} MB`);
  return content;
}

function createXmlReader(rootName: string): XmlReader {
  if (rootName === 'gpx') return createGpxReader();
  if (rootName === 'trainingcenterdatabase') return createTcxReader();
  throw new FileError('unreadable', UNKNOWN_FORMAT_MESSAGE);
}

/** Detects the format of `bytes` from their content and parses them. */
export function parseFile(bytes: Uint8Array): ParsedFile {
  if (bytes.length > MAX_FILE_BYTES)
    throw new FileError('tooLarge', `The file is larger than ${MAX_FILE_BYTES / 1e6} MB`);
  const content = isGzip(bytes) ? decompressGzip(bytes) : bytes;
  if (content.length === 0) throw new FileError('unreadable', 'The file is empty');
  if (hasFitHeader(content)) return parseFit(content);
  if (isXml(content)) return parseXml(strFromU8(content), createXmlReader);
  throw new FileError('unreadable', UNKNOWN_FORMAT_MESSAGE);
}

/** Makes a name from a file storable: one line of at most `maxLength` characters, or null. */
export function cleanName(name: string | null, maxLength: number): string | null {
  const line = (name ?? '').replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
  return [...line.slice(0, 2 * maxLength)].slice(0, maxLength).join('').trim() || null;
}
