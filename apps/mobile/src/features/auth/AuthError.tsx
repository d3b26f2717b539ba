import type { ReactNode } from 'react';

import { describeRequestError } from '@/api/describeRequestError';
import { InlineError } from '@/components/InlineError';

const MESSAGE_BY_CODE = {
  invalid_credentials: "That email and password don't match. Try again or reset your password.",
  invalid_challenge: 'That code is wrong or has expired. Check it or send a new email.',
  invalid_request: "We can't use that email address. Check it for typos.",
};

export function AuthError({ error }: { error: Error | null }): ReactNode {
  return error && <InlineError message={describeRequestError(error, MESSAGE_BY_CODE)} />;
}
