import type { Session } from '@/api/types';

import { createSessionClient } from './apiClient';

/** Creates a band through the API. The first session leads it; `id` is also its library's id. */
export async function seedBand(
  server: { url: string },
  [leader, ...members]: Session[],
  name = 'Tuesday Trio',
) {
  const band = await createSessionClient(server.url, leader!).post('/bands', { body: { name } });
  const code = band.inviteCode!;
  for (const member of members) {
    await createSessionClient(server.url, member).post('/invites/accept', { body: { code } });
  }
  return { id: band.id, inviteCode: code };
}
