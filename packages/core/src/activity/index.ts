export * from './choices';
export * from './defaultGear';
export * from './utcOffset';
