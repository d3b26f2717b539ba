import { formatCount } from '@standlight/core';
import { compact } from 'es-toolkit';

import type { DeviceOnlyCounts } from '@/db/repositories/deviceOnlyData';

/** Returns one warning for each kind of data that signing out delays or loses. */
export function listSignOutWarnings(
  { changeCount, fileCount, annotationCount }: DeviceOnlyCounts,
  shouldRemoveData: boolean,
): string[] {
  const unsentItems = compact([
    changeCount > 0 && formatCount(changeCount, 'change'),
    fileCount > 0 && formatCount(fileCount, 'file'),
  ]).join(' and ');
  if (!shouldRemoveData) {
    return unsentItems ? [`${unsentItems} won't sync until you sign in here again.`] : [];
  }
  return compact([
    unsentItems && `You will lose ${unsentItems} not yet synced.`,
    annotationCount > 0 &&
      `You will lose ${formatCount(annotationCount, 'mark')} drawn on your charts. Marks never sync.`,
  ]);
}
