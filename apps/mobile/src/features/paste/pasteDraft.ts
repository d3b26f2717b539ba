import type { LineCorrection } from '@standlight/core/editing';

import { defineDeviceValue, type DeviceValue } from '@/db/repositories/deviceValues';

export interface PasteDraft {
  text: string;
  corrections: LineCorrection[];
  /** Used if `text` names no title. */
  fallbackTitle: string;
}

/** The parameters of the `/paste` route. */
export type PasteTarget = {
  /** Separates prefilled text from the user's own draft. */
  draftId?: string;
  /** The existing song that receives the chart. */
  songId?: string;
  folderId?: string;
};

export const EMPTY_PASTE_DRAFT: PasteDraft = { text: '', corrections: [], fallbackTitle: '' };

export function definePasteDraft(draftId = 'default'): DeviceValue<PasteDraft> {
  return defineDeviceValue(`pasteDraft:${draftId}`);
}
