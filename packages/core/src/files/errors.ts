import { MAX_TRACK_POINTS } from '../track';

export const MAX_FILE_BYTES = 100_000_000;
export const MAX_UNPACKED_FILE_BYTES = MAX_FILE_BYTES;

export type FileErrorKind = 'otherSport' | 'route' | 'unreadable' | 'tooLarge';

/** A file that cannot be imported. `message` names the cause and is shown to the rider. */
export class FileError extends Error {
  constructor(
    readonly kind: FileErrorKind,
    message: string,
  ) {
    super(message);
  }
}

export const createPointLimitError = (): FileError =>
  new FileError('tooLarge', `The file has more than ${MAX_TRACK_POINTS.toLocaleString('en-US')} points`);
