import { notifyManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { ApiError, OfflineError } from '@/api/errors';
import { PdfError } from '@/services/pdf/pdfTypes';
import type { Reporting } from '@/services/reporting';
import { useServices } from '@/services/ServicesContext';

// The default, setTimeout(0), delays each result by a frame in React Native.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

function createQueryClient(reporting: Reporting): QueryClient {
  // Local reads must run offline, and a request that cannot be sent must fail visibly.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: options, mutations: options },
    queryCache: new QueryCache({
      onError: (error) => {
        if ([ApiError, OfflineError, PdfError].some((type) => error instanceof type)) return;
        reporting.reportError(error, 'Query');
      },
    }),
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { reporting } = useServices();
  const [queryClient] = useState(() => createQueryClient(reporting));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
