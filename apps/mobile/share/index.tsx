import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { type ReactNode, useSyncExternalStore } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createApiClient } from '@/api/client';
import { SharedPage } from '@/features/share/page/SharedPage';
import { ThemeProvider } from '@/theme';
import { useAppFonts } from '@/theme/fonts';

const REQUEST_TIMEOUT_MS = 20_000;

const api = createApiClient(axios.create({ timeout: REQUEST_TIMEOUT_MS }));
const queryClient = new QueryClient();
const [, , token = ''] = location.pathname.split('/');

function subscribeToHash(onChange: () => void): () => void {
  addEventListener('hashchange', onChange);
  return () => removeEventListener('hashchange', onChange);
}

function SharePageRoot(): ReactNode {
  useAppFonts();
  // The open song of a setlist is in the URL, so that Back and Reload work.
  const position = useSyncExternalStore(subscribeToHash, () => Number(location.hash.slice(1)));
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <QueryClientProvider client={queryClient}>
          <SharedPage
            api={api}
            token={token}
            keyParameter={new URLSearchParams(location.search).get('key')}
            position={position}
            onChangePosition={(nextPosition) => location.assign(`#${nextPosition}`)}
          />
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

registerRootComponent(SharePageRoot);
