import axios, { type AxiosInstance } from 'axios';

import { type ApiClient, createApiClient } from '@/api/client';
import type { Session } from '@/api/types';

/** The app's API client for `session`. Pass an axios instance to intercept its requests. */
export function createSessionClient(target: string | AxiosInstance, session: Session): ApiClient {
  const http = typeof target === 'string' ? axios.create({ baseURL: target }) : target;
  let { accessToken } = session;
  return createApiClient(http, {
    getAccessToken: () => accessToken,
    refreshAccessToken: async () => {
      const body = { refreshToken: session.refreshToken };
      ({ accessToken } = await createApiClient(http).post('/auth/refresh', { body }));
      return accessToken;
    },
  });
}
