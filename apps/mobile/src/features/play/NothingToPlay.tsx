import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigateBack';

import { returnToSet, usePlayStore } from './playStore';

const MISSING_MESSAGE =
  "It was deleted, is no longer shared with you, or hasn't synced to this device yet.";

const TEXTS_BY_REASON = {
  missingSong: { title: "This song isn't here", message: MISSING_MESSAGE },
  missingSetlist: { title: "This setlist isn't here", message: MISSING_MESSAGE },
  emptySetlist: { title: 'Nothing to play yet', message: 'Add songs to this setlist first.' },
};

export function NothingToPlay({ reason }: { reason: keyof typeof TEXTS_BY_REASON }): ReactNode {
  const canReturn = usePlayStore((state) => state.returnPosition !== null);
  return (
    <EmptyState icon={ListMusic} {...TEXTS_BY_REASON[reason]}>
      {canReturn && <Button label="Back to set" variant="primary" onPress={returnToSet} />}
      <Button label="Close Play Mode" onPress={navigateBack} />
    </EmptyState>
  );
}
