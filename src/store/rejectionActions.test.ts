import {
  createSignedInDevice,
  getPendingMutations,
  launchDevice,
  syncOnce,
} from '@test/createTestDevice';
import { buildVisit } from '@test/factories';

import { discardRejection, retryRejection } from './rejectionActions';
import { updateVisit } from './visitActions';

async function createDeviceWithRejection() {
  const visit = buildVisit({ name: 'Marta' });
  const phone = await createSignedInDevice({ visits: [visit] });
  await updateVisit(phone.session, visit.id, { notes: 'Side door' });
  await syncOnce(phone, {}, 'visit_deleted');
  return { phone, rejection: phone.getState().rejections[0]! };
}

it('keeps a refused write’s text and visit name across a restart', async () => {
  const { phone } = await createDeviceWithRejection();

  const { getState } = await launchDevice(phone.storage);

  expect(getState()).toMatchObject({
    pendingCount: 0,
    rejections: [{ subjectName: 'Marta', mutation: { fields: { notes: 'Side door' } } }],
  });
});

it('retries under a new mutation id', async () => {
  const { phone, rejection } = await createDeviceWithRejection();

  await retryRejection(phone.session, rejection);

  expect(getPendingMutations(phone)).toEqual([
    { ...rejection.mutation, id: expect.not.stringContaining(rejection.mutation.id) },
  ]);
});

it('removes a discarded write from storage', async () => {
  const { phone, rejection } = await createDeviceWithRejection();

  await discardRejection(phone.session, rejection);

  expect(phone.storage.containsText('Side door')).toBe(false);
});
