export * from './analyze';
export * from './blob';
export * from './thumbnail';
export * from './types';
