export * from './periods';
export * from './totals';
