import { MAX_NAME_LENGTH } from '@standlight/core';
import type { ReactNode } from 'react';

import type { ApiClient } from '@/api/client';
import { TextPromptSheet } from '@/components/sheets/TextPromptSheet';
import type { Band } from '@/db/schema';

import { describeBandError, useBandRequest } from './useBandRequest';
import { useSelectBand } from './useSelectedBand';

interface BandNameSheetProps {
  /** Without it, the sheet creates a band. */
  band?: Band;
  onClose: () => void;
}

export function BandNameSheet({ band, onClose }: BandNameSheetProps): ReactNode {
  const { mutate, isPending, error } = useBandRequest();
  const selectBand = useSelectBand();

  async function saveName(api: ApiClient, name: string): Promise<void> {
    const body = { name };
    if (band) await api.patch('/bands/{band_id}', { path: { band_id: band.id }, body });
    else await selectBand((await api.post('/bands', { body })).id);
  }

  function handleResult(name: string | null): void {
    if (name === null || name === band?.name) onClose();
    else mutate((api) => saveName(api, name), { onSuccess: () => onClose() });
  }

  return (
    <TextPromptSheet
      title={band ? 'Rename band' : 'New band'}
      label="Band name"
      confirmLabel={band ? 'Save' : 'Create'}
      initialText={band?.name}
      maxLength={MAX_NAME_LENGTH}
      isBusy={isPending}
      error={error ? describeBandError(error) : undefined}
      onResult={handleResult}
    />
  );
}
