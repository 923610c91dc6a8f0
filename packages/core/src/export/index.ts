export * from './activity';
export * from './fit';
export * from './gpx';
export { sanitizeFileName } from './text';
export type { ActivityDetails, RouteDetails } from './types';
