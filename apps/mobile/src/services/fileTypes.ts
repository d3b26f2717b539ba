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

/** The app's own files. Paths are relative, because iOS moves the container on an update. */
export interface FileStorage {
  /** Atomic: after a failure, `path` has its previous content or none. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  readFile: (path: string) => Promise<Uint8Array>;
  /** Succeeds for a missing file. */
  deleteFile: (path: string) => Promise<void>;
  /** Succeeds for a missing directory. */
  deleteDirectory: (path: string) => Promise<void>;
}
