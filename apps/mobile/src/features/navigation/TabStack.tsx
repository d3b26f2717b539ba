import { Stack } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWidthClass } from '@/theme';

import { STACK_OPTIONS } from './stackOptions';

/** The stack of one tab. Its screens get no inset on the edge that the tab bar or sidebar covers. */
export function TabStack(): ReactNode {
  const windowInsets = useSafeAreaInsets();
  const hasSidebar = useWidthClass() !== 'compact';
  const insets = useMemo(
    () => ({ ...windowInsets, ...(hasSidebar ? { left: 0 } : { bottom: 0 }) }),
    [windowInsets, hasSidebar],
  );
  return (
    <SafeAreaInsetsContext value={insets}>
      <Stack screenOptions={STACK_OPTIONS} />
    </SafeAreaInsetsContext>
  );
}
