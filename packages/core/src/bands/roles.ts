/** The server enforces these rules. The app uses them to hide the controls that it would refuse. */

/** `owner` is the role in a personal library. */
export type LibraryRole = 'owner' | 'leader' | 'member';

export function canWriteSetlists(role: LibraryRole): boolean {
  return role !== 'member';
}

/** Covers deleting, restoring and unsharing. Each role can add and edit songs. */
export function canRemoveSong(
  role: LibraryRole,
  userId: string,
  createdBy: string | null,
): boolean {
  return role !== 'member' || createdBy === userId;
}
