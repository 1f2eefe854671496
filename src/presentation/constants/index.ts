export * from './colors';
export * from './gradients';
export * from './icons';
export * from './spacing';
export * from './typography';
