export { createHttpTransfers as createFileTransfers } from './httpTransfers';
