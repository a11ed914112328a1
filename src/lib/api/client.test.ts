import { FakeServer } from '@test/fakes/FakeServer';

import { createApiClient } from './client';
import { signOut } from './generated/sdk.gen';

const PORTAL_PAGE = '<html>Sign in to Wi-Fi</html>';
const onTokenRefused = jest.fn();

beforeEach(() => onTokenRefused.mockClear());

function sendRequest(status: number, data: unknown) {
  const server = new FakeServer();
  server.setHandler('POST /auth/sign-out', () => ({ status, data }));
  const connection = { apiUrl: 'https://api.example.com', adapter: server.adapter };
  return signOut({ client: createApiClient(connection, { token: 'token', onTokenRefused }) });
}

it('rejects with the code of the server’s error', async () => {
  const request = sendRequest(429, { code: 'rate_limited', message: 'Too many requests' });

  await expect(request).rejects.toMatchObject({ code: 'rate_limited' });
});

it.each([200, 403, 511])('treats a web page with status %i as unreachable', async (status) => {
  await expect(sendRequest(status, PORTAL_PAGE)).rejects.toMatchObject({ code: 'unreachable' });
});

it('treats a 200 that XMLHttpRequest could not parse as unreachable', async () => {
  await expect(sendRequest(200, null)).rejects.toMatchObject({ code: 'unreachable' });
});

it('treats a proxy’s 502 as a server error', async () => {
  await expect(sendRequest(502, 'Bad Gateway')).rejects.toMatchObject({ code: 'server_error' });
});

it('reports a token that our server refused', async () => {
  await sendRequest(401, { code: 'invalid_token', message: 'Refused' }).catch(() => {});

  expect(onTokenRefused).toHaveBeenCalledTimes(1);
});

it('keeps the token when a captive portal answers 401', async () => {
  await sendRequest(401, PORTAL_PAGE).catch(() => {});

  expect(onTokenRefused).not.toHaveBeenCalled();
});

it('keeps the token when a gateway answers 401 with an error of its own', async () => {
  await sendRequest(401, { code: 'unauthorized', message: 'Log in first' }).catch(() => {});

  expect(onTokenRefused).not.toHaveBeenCalled();
});
