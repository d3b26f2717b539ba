import type { HttpResponse } from '@/api/client';

interface Transfer {
  /** Relative to the server's origin. */
  urlPath: string;
  /** A path of FileStorage. */
  localPath: string;
  accessToken: string;
  signal: AbortSignal;
}

interface Upload extends Transfer {
  method: 'POST' | 'PUT';
  /** On iOS, a background upload continues while the app is suspended, and waits for a network. */
  sessionType: 'background' | 'foreground';
}

interface Download extends Transfer {
  sizeBytes: number;
}

export interface FileTransfers {
  /** Resolves for any status. Rejects with OfflineError if there is no response. */
  uploadFile: (upload: Upload) => Promise<HttpResponse>;
  /** Creates `localPath` only from a successful response of exactly `sizeBytes`. */
  downloadFile: (download: Download) => Promise<void>;
}
