export * from './address';
export * from './layers';
export * from './source';
export * from './style';
