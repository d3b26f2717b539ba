import { createContext, type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { getSettings, type Settings } from '@/db/repositories/settings';
import { userSettings } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';
import { applyThemePreference } from '@/theme';
import { useRequiredContext } from '@/useRequiredContext';

const SettingsContext = createContext<Settings | null>(null);

export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const query = useLiveQuery({
    queryKey: ['settings'],
    tables: [userSettings],
    readData: getSettings,
  });
  const theme = query.data?.theme;

  useLayoutEffect(() => {
    if (theme) applyThemePreference(theme);
  }, [theme]);

  return (
    <QueryBoundary query={query} errorTitle="Couldn't read your settings">
      {(settings) => <SettingsContext value={settings}>{children}</SettingsContext>}
    </QueryBoundary>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
