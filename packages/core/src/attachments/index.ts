export * from './fileName';
export * from './fileSize';
export * from './fileType';
export * from './reading';
