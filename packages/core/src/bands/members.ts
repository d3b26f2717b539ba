/** A new account's name is the local part of its address, so dots and underscores split it too. */
export function getInitials(displayName: string): string {
  const [first = '', ...others] = displayName
    .split(/[\s._]+/)
    .filter((word) => word !== '')
    .map((word) => [...word][0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}
