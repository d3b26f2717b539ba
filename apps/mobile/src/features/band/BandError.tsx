import type { ReactNode } from 'react';

import { InlineError } from '@/components/InlineError';

import { describeBandError } from './useBandRequest';

export function BandError({ error }: { error: Error | null }): ReactNode {
  return <InlineError message={error && describeBandError(error)} />;
}
