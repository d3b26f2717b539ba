import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';

export function ShareLinksRow(): ReactNode {
  return (
    <ListRow icon={Link} label="Shared links" onPress={() => router.push('/settings/links')} />
  );
}
