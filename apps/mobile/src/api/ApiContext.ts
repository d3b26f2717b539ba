import { createContext } from 'react';

import { useRequiredContext } from '@/useRequiredContext';

import type { ApiClient, Credentials } from './client';

export const ApiContext = createContext<{ api: ApiClient; credentials: Credentials } | null>(null);

/** Returns the client of the signed-in account. */
export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiProvider').api;
}

/** For the transports that the JSON client does not cover: the socket and file transfers. */
export function useCredentials(): Credentials {
  return useRequiredContext(ApiContext, 'ApiProvider').credentials;
}
