import { createSignedInDevice } from '@test/createTestDevice';
import { FAKE_GEOCODE_MATCH } from '@test/fakes/FakeGeocoder';

import { createServerGeocoder } from './createServerGeocoder';

const ADDRESS = '2 Market Street';

async function createGeocoder() {
  const { device, server } = await createSignedInDevice();
  return { geocoder: createServerGeocoder(device), server };
}

it('sends the address in the body, with the session token', async () => {
  const { geocoder, server } = await createGeocoder();

  await geocoder.findAddress(ADDRESS);

  expect(server.requests.at(-1)).toEqual({
    route: 'POST /geocode',
    body: { address: ADDRESS },
    authorization: 'Bearer ruth-token',
  });
});

it.each([
  { status: 'found', results: [FAKE_GEOCODE_MATCH] },
  { status: 'not_found', results: [] },
  { status: 'unavailable', results: [] },
])('returns a reply with status $status', async (reply) => {
  const { geocoder, server } = await createGeocoder();
  server.setReply('POST /geocode', reply);

  expect(await geocoder.findAddress(ADDRESS)).toEqual(reply);
});

it('reports offline when the server is unreachable', async () => {
  const { geocoder } = await createGeocoder();

  expect(await geocoder.findAddress(ADDRESS)).toEqual({ status: 'offline', results: [] });
});

it.each([
  [429, 'rate_limited'],
  [500, 'server_error'],
])('reports unavailable for HTTP %d', async (status, code) => {
  const { geocoder, server } = await createGeocoder();
  server.setError('POST /geocode', status, code);

  expect(await geocoder.findAddress(ADDRESS)).toEqual({ status: 'unavailable', results: [] });
});
