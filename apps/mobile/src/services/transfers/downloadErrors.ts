import { ApiError, OfflineError } from '@/api/errors';

/** Rejects a truncated body, and a captive portal's page. */
export function assertDownloadSize(actualBytes: number, expectedBytes: number): void {
  if (actualBytes === expectedBytes) return;
  throw new OfflineError(`The download has ${actualBytes} bytes instead of ${expectedBytes}.`);
}

/** A native download reports only the status of a refusal, not its body. */
export function createDownloadError(status: number): Error {
  const message = `The download failed with status ${status}.`;
  if (status >= 500) return new OfflineError(message);
  return new ApiError(status, { code: 'download_refused', message });
}
