export * from './leaderPosition';
