import type { UseQueryResult } from '@tanstack/react-query';

import { listTrashItems, type TrashItem } from '@/db/repositories/trash';
import { setlists, songs } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';
import { useToday } from '@/features/setlists/useToday';

export function useTrashItems(): UseQueryResult<TrashItem[]> {
  return useLiveQuery({
    // The date keeps the remaining days current in an app that stays open.
    queryKey: ['trash', useToday()],
    tables: [songs, setlists],
    readData: (reader) => listTrashItems(reader, Date.now()),
  });
}
