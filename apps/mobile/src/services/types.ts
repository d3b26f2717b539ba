import type { OpenSqlite } from '@standlight/core/import';
import type { AxiosInstance } from 'axios';

import type { DatabaseFiles } from '@/db/connection';

import type { LoopPlayer } from './audioTypes';
import type { AuthService } from './auth';
import type { FilePicker, FileStorage, Photos } from './files/fileTypes';
import type { Network } from './networkTypes';
import type { PdfService } from './pdf/pdfTypes';
import type { Reporting } from './reporting';
import type { Printing, Sharing } from './sharing/sharingTypes';
import type { FileTransfers } from './transfers/transferTypes';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** Reports writes by other tabs, so only a browser has it. Returns the unsubscribe function. */
  subscribeToChanges?: (listener: () => void) => () => void;
}

/** Lets one instance of the app open the database at a time. */
export interface DatabaseLock {
  /** Calls `onBlocked` if it has to wait for another instance. */
  acquireLock: (onBlocked: () => void) => Promise<void>;
  /** Asks the instance that holds the lock to release it. */
  requestRelease: () => void;
}

/** Everything outside the app. An entry point creates these and passes them to `App`. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  http: AxiosInstance;
  network: Network;
  auth: AuthService;
  secureStorage: SecureStorage;
  databaseFiles: DatabaseFiles;
  databaseLock: DatabaseLock;
  openSqlite: OpenSqlite;
  fileStorage: FileStorage;
  filePicker: FilePicker;
  fileTransfers: FileTransfers;
  photos: Photos;
  pdf: PdfService;
  sharing: Sharing;
  printing: Printing;
  loopPlayer: LoopPlayer;
  reporting: Reporting;
  /** The ISO 3166-1 alpha-2 code of the device's region setting. */
  getRegionCode: () => string | null;
  createId: () => string;
}
