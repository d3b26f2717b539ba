export * from './instrument';
export * from './limits';
export * from './searchText';
