import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import Plus from 'lucide-react-native/icons/plus';

import { useDialogs } from '@/components/sheets/DialogProvider';
import type { MenuItem } from '@/components/sheets/MenuSheet';

import { BandNameSheet } from './BandNameSheet';

type Action = Pick<MenuItem, 'label' | 'icon' | 'onPress'>;

export function useAddBandActions(): { createAction: Action; joinAction: Action } {
  const { showDialog } = useDialogs();
  return {
    createAction: {
      label: 'Create a band',
      icon: Plus,
      onPress: (): Promise<void> => showDialog((onResult) => <BandNameSheet onClose={onResult} />),
    },
    joinAction: {
      label: 'Join with a code',
      icon: LogIn,
      onPress: () => router.navigate('/band/join'),
    },
  };
}
