export function getEditorPath(songId: string | null): `/songs/${string}/edit` | '/songs/new' {
  return songId ? `/songs/${songId}/edit` : '/songs/new';
}
