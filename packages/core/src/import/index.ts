export * from './decodeText';
export * from './documents';
export * from './importResult';
export * from './textFile';
