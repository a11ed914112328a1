import { AxiosError } from 'axios';

import { DEVICE_KEYS, getUserKeys } from '@/lib/storage/keys';
import { answerPushes, createSignedInDevice, type SignedInDevice } from '@test/createTestDevice';
import { buildPullResponse, buildVisit, OTHER_USER_ID, USER_ID } from '@test/factories';

import { deleteAccount } from './accountActions';
import { closeSession } from './session';
import { updateVisit } from './visitActions';

const DELETE_ROUTE = 'POST /account/delete';
const NO_CONTENT = { status: 204, data: undefined };

const visit = buildVisit();
let phone: SignedInDevice;

beforeEach(async () => {
  phone = await createSignedInDevice({ visits: [visit] });
  answerPushes(phone.server);
  phone.server.setReply('POST /sync/pull', buildPullResponse());
  phone.server.setReply(DELETE_ROUTE);
});

afterEach(() => closeSession(phone.session));

function runDeletion() {
  return deleteAccount(phone.device, phone.session, 'open the gate');
}

it('removes the user’s records, outbox, rejections and drafts from storage', async () => {
  const { server, session, storage } = phone;
  answerPushes(server, 'not_found');
  await updateVisit(session, visit.id, { notes: 'Refused' });
  await session.storage.writeValue(`${getUserKeys(USER_ID).draftPrefix}new`, 'Draft');
  server.setHandler(DELETE_ROUTE, async () => {
    server.clearHandlers();
    await updateVisit(session, visit.id, { notes: 'Pending' });
    return NO_CONTENT;
  });

  await runDeletion();

  expect([...storage.values.keys()]).toEqual([DEVICE_KEYS.deviceId]);
});

it('keeps another user’s outbox', async () => {
  await phone.session.storage.writeValue(
    `${getUserKeys(OTHER_USER_ID).outboxPrefix}0`,
    'Side door',
  );

  await runDeletion();

  expect(phone.storage.containsText('Side door')).toBe(true);
});

it('does not delete the account until the outbox is sent', async () => {
  phone.server.setError('POST /sync/push', 503, 'service_unavailable');
  await updateVisit(phone.session, visit.id, { notes: 'Side door' });

  await expect(runDeletion()).rejects.toMatchObject({ code: 'server_error' });

  expect(phone.server.getRequestBodies(DELETE_ROUTE)).toEqual([]);
});

it('clears the device when the account was deleted on another one', async () => {
  const signedOut = new Promise((resolve) => phone.device.store.subscribe(resolve));
  phone.server.setError('POST /sync/pull', 401, 'account_deleted');

  phone.session.sync.requestSync();
  await signedOut;

  expect([...phone.storage.values.keys()]).toEqual([DEVICE_KEYS.deviceId]);
});

it('clears the device when the reply is lost after the account was deleted', async () => {
  const signedOut = new Promise((resolve) => phone.device.store.subscribe(resolve));
  phone.server.setHandler(DELETE_ROUTE, () => {
    phone.server.setError('POST /sync/pull', 401, 'account_deleted');
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });

  await runDeletion().catch(() => signedOut);

  expect([...phone.storage.values.keys()]).toEqual([DEVICE_KEYS.deviceId]);
});

it('keeps the data when the token was already revoked', async () => {
  phone.server.setError('POST /sync/pull', 401, 'invalid_token');

  await expect(runDeletion()).rejects.toMatchObject({ code: 'invalid_token' });

  expect(phone.storage.containsText(visit.name)).toBe(true);
});

it('keeps the data after a wrong password', async () => {
  phone.server.setError(DELETE_ROUTE, 403, 'invalid_credentials');

  await expect(runDeletion()).rejects.toMatchObject({ code: 'invalid_credentials' });

  expect(phone.storage.containsText(visit.name)).toBe(true);
});
