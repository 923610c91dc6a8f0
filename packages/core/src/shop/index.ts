export * from './estimateStates';
export * from './money';
