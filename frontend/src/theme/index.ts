export * from './colors';
export * from './layout';
export * from './sharedStyles';
export * from './typography';
