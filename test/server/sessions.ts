import { randomUUID } from 'node:crypto';

import axios from 'axios';

import type { Session } from '@/api/types';

import type { RealServer } from './realServer';

export function generateEmail(): string {
  return `musician-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in through the API with a mailed code. The first sign-in creates the account. */
export async function createSession(server: RealServer, email = generateEmail()): Promise<Session> {
  await axios.post(`${server.url}/auth/link`, { email });
  const { code } = await server.mailbox.takeMail(email);
  return (await axios.post<Session>(`${server.url}/auth/code/verify`, { email, code })).data;
}
