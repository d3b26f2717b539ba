import { compact } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListMinus from 'lucide-react-native/icons/list-minus';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import type { MenuItem } from '@/components/sheets/MenuSheet';
import type { EntryWithSong } from '@/db/repositories/setlistEntries';

import { playSetlist } from '../setlistRoutes';
import type { EntryActions } from './useEntryActions';

export interface EntryMenuOptions {
  entry: EntryWithSong;
  index: number;
  entryCount: number;
  /** `null` if the user cannot edit the setlist. */
  actions: EntryActions | null;
}

/** The items of a row's menu, which are also its accessibility actions. */
export function buildEntryMenu({
  entry,
  index,
  entryCount,
  actions,
}: EntryMenuOptions): MenuItem[] {
  const playItem = {
    label: 'Play from here',
    icon: Play,
    onPress: () => playSetlist(entry.setlistId, entry.id),
  };
  if (!actions) return [playItem];

  const { moveEntry, editKey, editNote, removeEntry } = actions;
  return compact([
    playItem,
    { label: 'Set key', icon: Music, onPress: () => editKey(entry) },
    {
      label: entry.note ? 'Edit note' : 'Add a note',
      icon: StickyNote,
      onPress: () => editNote(entry),
    },
    index > 0 && { label: 'Move up', icon: ArrowUp, onPress: () => moveEntry(index, index - 1) },
    index < entryCount - 1 && {
      label: 'Move down',
      icon: ArrowDown,
      onPress: () => moveEntry(index, index + 1),
    },
    {
      label: 'Remove from setlist',
      icon: ListMinus,
      isDestructive: true,
      onPress: () => removeEntry(entry),
    },
  ]);
}
