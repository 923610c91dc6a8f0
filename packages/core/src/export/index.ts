export * from './activity';
export * from './fit';
export * from './gpx';
export { sanitizeFileName } from './fileName';
export type { ActivityDetails, RouteDetails } from './types';
