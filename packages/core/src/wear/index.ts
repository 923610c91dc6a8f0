export * from './attention';
export * from './factors';
export * from './groupByGearId';
export * from './ledger';
export * from './parts';
export * from './wear';
