import { createContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface SheetProps {
  title: string;
  /** Secondary text beside the title. */
  caption?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /**
   * `padded` and `rows` are as tall as their content and scroll it; `rows` has no side padding.
   * `fill` has the full height and leaves scrolling to its content, such as a list.
   */
  layout?: 'padded' | 'rows' | 'fill';
  /** Stays visible below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

interface SheetEntry {
  id: string;
  props: SheetProps;
  isOpen: boolean;
}

interface SheetState {
  entries: SheetEntry[];
  showSheet: (id: string, props: SheetProps) => void;
  /** Starts the exit animation; `removeSheet` follows when it ends. */
  closeSheet: (id: string) => void;
  removeSheet: (id: string) => void;
}

export type SheetStore = StoreApi<SheetState>;

export const SheetStoreContext = createContext<SheetStore | null>(null);

export function createSheetStore(): SheetStore {
  return createStore<SheetState>((set, get) => {
    const updateEntry = (id: string, changes: Partial<SheetEntry>): void =>
      set({
        entries: get().entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
      });

    return {
      entries: [],
      showSheet: (id, props) => {
        const { entries } = get();
        if (entries.some((entry) => entry.id === id)) updateEntry(id, { props, isOpen: true });
        else set({ entries: [...entries, { id, props, isOpen: true }] });
      },
      closeSheet: (id) => updateEntry(id, { isOpen: false }),
      removeSheet: (id) => set({ entries: get().entries.filter((entry) => entry.id !== id) }),
    };
  });
}
