import { router } from 'expo-router';

export function openAnnotateScreen(songId: string, entryId?: string): void {
  router.push({ pathname: '/songs/[id]/annotate', params: { id: songId, entryId } });
}
