import FitParser from 'fit-file-parser';
import { FileError } from './errors';
import { extractCompleteMessages } from './fitFraming';

/** A file defines its own field types, so any field can hold any type. */
export type FitMessage = Record<string, unknown>;
/** Messages by their profile name, such as `record` or `session`, in file order. */
export type FitMessages = Record<string, FitMessage[] | undefined>;

/** Returns NaN unless `value` is a number. */
export const getNumber = (value: unknown): number => (typeof value === 'number' ? value : NaN);
/** Returns seconds since 1970, or NaN unless `value` is a date. */
export const getSeconds = (value: unknown): number => (value instanceof Date ? value.getTime() / 1000 : NaN);
/** Returns an empty string unless `value` is a string. */
export const getText = (value: unknown): string => (typeof value === 'string' ? value : '');

export function decodeFitMessages(bytes: Uint8Array): FitMessages {
  const file = extractCompleteMessages(bytes);
  let messages: FitMessages | undefined;
  try {
    new FitParser({ force: true }).parse(file, (_error, data) => (messages = data?.messages as FitMessages));
  } catch {
    // The parser reports some invalid input through the callback and throws for the rest.
    messages = undefined;
  }
  if (!messages) throw new FileError('unreadable', 'The FIT file is damaged');
  return messages;
}
