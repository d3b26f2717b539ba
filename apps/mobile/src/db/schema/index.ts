export * from './deviceValues';
export * from './entities';
export * from './sync';
