export interface PickedFile {
  name: string;
  /** Known before the file is read, so that an oversized file is refused without reading it. */
  sizeBytes: number;
  uri: string;
  readBytes: () => Promise<Uint8Array>;
}

export interface FilePicker {
  /** Opens the system's picker, by default for any type. Resolves to no files on a cancel. */
  pickFiles: (mimeTypes?: string[]) => Promise<PickedFile[]>;
}

/** The pickers resolve to no files on a cancel. */
export interface Photos {
  pickPhotos: () => Promise<PickedFile[]>;
  /** Resolves to `null` if the camera is denied or absent. */
  takePhoto: () => Promise<PickedFile[] | null>;
  /** Returns an upright JPEG without metadata. Rejects if the platform cannot decode `uri`. */
  convertToJpeg: (uri: string) => Promise<Uint8Array>;
}

/** The app's own files. Paths are relative, because iOS moves the container on an update. */
export interface FileStorage {
  /** Atomic: after a failure, `path` has its previous content or none. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  readFile: (path: string) => Promise<Uint8Array>;
  /** `end` is exclusive. */
  readRange: (path: string, start: number, end: number) => Promise<Uint8Array>;
  getFileSize: (path: string) => Promise<number>;
  /** The URI is valid only for this run of the app. */
  getFileUri: (path: string) => Promise<string>;
  /** Returns the paths in a directory, or none if it is missing. */
  listFiles: (path: string) => Promise<string[]>;
  /** Succeeds for a missing file. */
  deleteFile: (path: string) => Promise<void>;
  /** Succeeds for a missing directory. */
  deleteDirectory: (path: string) => Promise<void>;
}
