export * from './archive';
export * from './combine';
