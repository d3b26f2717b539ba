import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useExpiredSessionPrompt } from '@/features/auth/useExpiredSessionPrompt';
import { usePendingInvitePrompt } from '@/features/band/invites/pendingInvite';
import { useWidthClass } from '@/theme';

import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { buildTabItems, TABS } from './tabItems';

export function TabsLayout(): ReactNode {
  const hasSidebar = useWidthClass() !== 'compact';
  const Navigation = hasSidebar ? Sidebar : TabBar;

  return (
    <>
      <FocusPrompts />
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? 'left' : 'bottom' }}
        tabBar={(props) => <Navigation items={buildTabItems(props)} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </>
  );
}

/** Separate from the tabs, so that a change of focus does not render them. */
function FocusPrompts(): null {
  useExpiredSessionPrompt();
  usePendingInvitePrompt();
  return null;
}
