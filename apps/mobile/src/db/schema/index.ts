export * from './annotations';
export * from './deviceValues';
export * from './entities';
export * from './sync';
