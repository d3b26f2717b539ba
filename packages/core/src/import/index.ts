export * from './decodeText';
export * from './importResult';
export * from './textFile';
