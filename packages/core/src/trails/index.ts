export * from './bests';
export * from './bounds';
export * from './efforts';
export * from './geometry';
export * from './match';
