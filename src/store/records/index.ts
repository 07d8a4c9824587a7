export * from './followed';
export * from './ids';
export * from './ordering';
export * from './selectors';
export * from './writes';
