import { router } from 'expo-router';

export function joinSession(bandId: string): void {
  router.navigate({ pathname: '/follow', params: { bandId } });
}

export function playSong(songId: string): void {
  router.navigate({ pathname: '/play', params: { songId } });
}
