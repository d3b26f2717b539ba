/** One function per module-level zustand store, which restores its initial state. */
export const storeResets = new Set<() => void>();

export function resetStores() {
  storeResets.forEach((resetStore) => resetStore());
}
