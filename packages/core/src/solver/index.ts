export * from './tree';
export * from './types';
