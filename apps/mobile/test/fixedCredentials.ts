import type { Credentials } from '@/api/client';

export function createFixedCredentials(accessToken: string): Credentials {
  return { getAccessToken: () => accessToken, refreshAccessToken: async () => accessToken };
}
