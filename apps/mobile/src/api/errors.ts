import type { Schemas } from './types';

/** The server received the request and refused it. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, body: Schemas['ErrorResponse'], retryAfterSeconds?: number) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** The server gave no usable answer: no network, a timeout, a 5xx or a captive portal's page. */
export class OfflineError extends Error {
  override name = 'OfflineError';
}

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
