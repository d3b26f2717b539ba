export * from './annotations';
export * from './bands';
export * from './deviceValues';
export * from './entities';
export * from './imports';
export * from './sync';
