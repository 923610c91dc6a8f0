import { SaxesParser } from 'saxes';
import { MAX_TRACK_POINTS } from '../track';
import { createPointLimitError, FileError } from './errors';
import type { ParsedFile } from './types';

/** Receives the elements of one format. Names are in lower case, without a namespace prefix. */
export interface XmlReader {
  /** The elements for which the reader allocates memory. A file may have `MAX_TRACK_POINTS` of each. */
  limitedElements: string[];
  openElement(name: string, attributes: Record<string, string | undefined>): void;
  closeElement(name: string, text: string, parentName: string | undefined): void;
  getResult(): ParsedFile;
}

const MAX_ELEMENT_DEPTH = 64;
const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** A value that is present but malformed. `parseXml` adds its line number. */
class InvalidValueError extends Error {
  constructor(text: string, expected: string) {
    super(`“${text.trim().slice(0, 40)}” is not ${expected}`);
  }
}

/** Returns NaN for an absent value. */
export function parseNumber(text = ''): number {
  const value = Number(text);
  if (value) return value;
  if (/^(nan|null|none)?$/i.test(text.trim())) return NaN;
  if (value === 0) return 0;
  throw new InvalidValueError(text, 'a number such as 46.25');
}

/** Returns seconds since 1970, or NaN for an absent value. A time without a zone is UTC, as both formats specify. */
export function parseTime(text = ''): number {
  const trimmed = text.trim();
  if (trimmed === '') return NaN;
  const [, date, time, offsetHours = '+00', offsetMinutes = '00'] = TIME_PATTERN.exec(trimmed) ?? [];
  const timeMs = date ? Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`) : NaN;
  if (Number.isNaN(timeMs)) throw new InvalidValueError(text, 'a time such as 2026-09-12T08:30:00Z');
  return timeMs / 1000;
}

/** Streams `xml` into the reader that `createReader` returns for its root element. Entities are never expanded. */
export function parseXml(xml: string, createReader: (rootName: string) => XmlReader): ParsedFile {
  const parser = new SaxesParser();
  const openNames: string[] = [];
  let reader: XmlReader | undefined;
  const elementCounts = new Map<string, number>();
  let text = '';
  const createDamageError = () =>
    new FileError('unreadable', `The file is damaged or cut short at line ${parser.line}`);

  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1).toLowerCase();
    if (openNames.push(name) > MAX_ELEMENT_DEPTH) throw createDamageError();
    text = '';
    reader ??= createReader(name);
    if (reader.limitedElements.includes(name)) {
      const count = (elementCounts.get(name) ?? 0) + 1;
      if (count > MAX_TRACK_POINTS) throw createPointLimitError();
      elementCounts.set(name, count);
    }
    reader.openElement(name, tag.attributes);
  });
  parser.on('text', (chunk) => (text += chunk));
  parser.on('cdata', (chunk) => (text += chunk));
  parser.on('closetag', () => {
    reader?.closeElement(openNames.pop()!, text, openNames.at(-1));
    text = '';
  });
  parser.on('error', () => {
    throw createDamageError();
  });

  try {
    // Strava's account export puts spaces before the XML declaration.
    parser.write(xml.trimStart()).close();
  } catch (error) {
    if (error instanceof InvalidValueError) throw new FileError('unreadable', `Line ${parser.line}: ${error.message}`);
    throw error;
  }
  if (!reader) throw createDamageError();
  return reader.getResult();
}
