export * from './entryOrder';
export * from './setlistGroups';
export * from './totals';
