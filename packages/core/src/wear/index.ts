export * from './parts';
export * from './wear';
