export * from './logo';
export * from './metrics';
export * from './palette';
export * from './typography';
