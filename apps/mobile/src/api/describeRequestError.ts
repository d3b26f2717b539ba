import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { ApiError, OfflineError } from './errors';

const UNEXPECTED_ERROR_MESSAGE = "That didn't work. Try again in a moment.";

/** Words a failed request for the user. `messageByCode` covers the refusals of that request. */
export function describeRequestError(
  error: unknown,
  messageByCode: Record<string, string> = {},
): string {
  if (error instanceof OfflineError) {
    return "Can't reach Standlight. Check your connection and try again.";
  }
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_MESSAGE;
  if (error.code === 'unauthorized') return 'Sign in again to do this.';
  if (error.retryAfterSeconds !== undefined) {
    const delay = formatDistanceStrict(error.retryAfterSeconds * 1000, 0, {
      roundingMethod: 'ceil',
    });
    return `Too many tries. Try again in ${delay}.`;
  }
  return messageByCode[error.code] ?? UNEXPECTED_ERROR_MESSAGE;
}
