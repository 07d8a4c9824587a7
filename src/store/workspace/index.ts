export * from './drawings';
export * from './indicators';
export * from './inks';
export * from './priceBasis';
export * from './workspace';
