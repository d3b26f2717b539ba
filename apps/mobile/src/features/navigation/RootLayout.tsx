import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/toast/ToastHost';
import { SessionProvider } from '@/features/auth/SessionProvider';
import { ThemeProvider } from '@/theme';

import { QueryProvider } from './QueryProvider';
import { RootNavigator } from './RootNavigator';
import { SystemTheme } from './SystemTheme';

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <ThemeProvider>
          <SystemTheme>
            <QueryProvider>
              <SessionProvider>
                <RootNavigator />
              </SessionProvider>
            </QueryProvider>
            <ToastHost />
          </SystemTheme>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
