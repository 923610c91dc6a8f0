export * from './decoder';
export * from './encoder';
export * from './profile';
