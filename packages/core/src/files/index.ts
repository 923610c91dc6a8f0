export { isBarometricDevice } from './devices';
export { FileError, MAX_FILE_BYTES, MAX_UNPACKED_FILE_BYTES, type FileErrorKind } from './errors';
export * from './readActivity';
export * from './readRoute';
export type { ActivityFile, RouteFile } from './types';
