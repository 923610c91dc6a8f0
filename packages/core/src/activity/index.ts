export * from './choices';
export * from './defaultGear';
