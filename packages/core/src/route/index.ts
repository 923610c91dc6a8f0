export * from './geometry';
export * from './totals';
export * from './validate';
