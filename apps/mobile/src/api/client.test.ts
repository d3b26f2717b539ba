import axios from 'axios';

import { createApiClient } from './client';
import { OfflineError } from './errors';

const body = { refreshToken: 'refresh-token' };
const UNAUTHORIZED = { status: 401, data: { code: 'unauthorized', message: 'Token expired.' } };

function createHttp(...responses: { status: number; data?: unknown }[]) {
  const adapter = jest.fn(async (config) => ({ headers: {}, config, ...responses.shift() }));
  return { adapter, http: axios.create({ adapter }) };
}

it.each([
  ['a server failure', { status: 503, data: { code: 'unavailable', message: 'Redis is down.' } }],
  ["a captive portal's page", { status: 200, data: '<html>Venue Wi-Fi</html>' }],
  ["a captive portal's 401", { status: 401, data: '<html>Venue Wi-Fi</html>' }],
])('treats %s as being offline', async (_name, response) => {
  const api = createApiClient(createHttp(response).http);

  await expect(api.post('/auth/refresh', { body })).rejects.toBeInstanceOf(OfflineError);
});

it("rejects with the code of the server's refusal", async () => {
  const api = createApiClient(createHttp(UNAUTHORIZED).http);

  await expect(api.post('/auth/refresh', { body })).rejects.toMatchObject({
    status: 401,
    code: 'unauthorized',
  });
});

it('repeats a request with a refreshed token after a 401', async () => {
  const { adapter, http } = createHttp(UNAUTHORIZED, { status: 204 });
  const credentials = {
    getAccessToken: () => 'expired',
    refreshAccessToken: async () => 'current',
  };

  await createApiClient(http, credentials).post('/auth/sign-out', { body });

  const sentHeaders = adapter.mock.calls.map(([config]) => config.headers.Authorization);
  expect(sentHeaders).toEqual(['Bearer expired', 'Bearer current']);
});
