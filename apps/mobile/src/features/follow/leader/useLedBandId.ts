import { useState } from 'react';

import { useFollowState } from '../FollowContext';

/** Returns the band that this device has led since the mount: a banner that left would reflow the page. */
export function useLedBandId(): string | null {
  const bandId = useFollowState((state) => state.ledSession?.bandId ?? null);
  const [lastBandId, setLastBandId] = useState(bandId);
  if (bandId && bandId !== lastBandId) setLastBandId(bandId);
  return lastBandId;
}
