import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';

import type { MenuItem } from '@/components/sheets/MenuSheet';

/** A written or pasted song starts in the folder `folderId`. */
export function buildAddSongActions(folderId?: string): MenuItem[] {
  const params = folderId === undefined ? {} : { folderId };
  return [
    {
      label: 'New song',
      description: 'Write your own chart',
      icon: Plus,
      onPress: () => router.navigate({ pathname: '/songs/new', params }),
    },
    {
      label: 'Paste',
      description: 'Chords and lyrics from a website',
      icon: ClipboardPaste,
      onPress: () => router.navigate({ pathname: '/paste', params }),
    },
    {
      label: 'Import',
      description: 'ChordPro, PDF, Word or a backup',
      icon: Download,
      onPress: () => router.navigate('/import'),
    },
  ];
}
