import { closeSession } from '@/store/session';
import { deleteVisit, updateVisit } from '@/store/visitActions';
import {
  createSignedInDevice,
  getPendingMutations,
  launchDevice,
  syncOnce,
} from '@test/createTestDevice';
import { buildVisit, USER_ID } from '@test/factories';

import { getUserKeys } from './keys';

const visit = buildVisit();
const { outboxPrefix } = getUserKeys(USER_ID);

it('does not queue a failed save whose value the storage kept', async () => {
  const { session, storage } = await createSignedInDevice({ visits: [visit] });
  storage.beforeWrite = (key, value) => {
    if (value !== null) {
      storage.values.set(key, value);
      throw new Error('Failed to write manifest file.');
    }
  };

  await expect(deleteVisit(session, visit.id)).rejects.toMatchObject({ code: 'storage_failed' });

  expect(getPendingMutations(await launchDevice(storage))).toEqual([]);
});

it('refuses a save through a closed session', async () => {
  const { session } = await createSignedInDevice({ visits: [visit] });

  await closeSession(session);

  await expect(deleteVisit(session, visit.id)).rejects.toMatchObject({ code: 'storage_failed' });
});

it('stores the started saves before a session is closed', async () => {
  const { session, storage } = await createSignedInDevice({ visits: [visit] });
  for (const notes of ['Side door', 'Back door', 'Front door']) {
    void updateVisit(session, visit.id, { notes });
  }

  await closeSession(session);

  expect(storage.containsText('Front door')).toBe(true);
});

it.each(['{"sequence":0,"mut', '7'])('loads the items behind the value %s', async (value) => {
  const { session, storage } = await createSignedInDevice({ visits: [visit] });
  await updateVisit(session, visit.id, { notes: 'Side door' });
  await updateVisit(session, visit.id, { phone: '555 0100' });

  storage.values.set(`${outboxPrefix}0`, value);

  const mutations = getPendingMutations(await launchDevice(storage));
  expect(mutations).toMatchObject([{ fields: { phone: '555 0100' } }]);
});

describe('after a sync that stored a rejection and failed to remove its mutation', () => {
  async function launchAfterInterruptedSync() {
    const phone = await createSignedInDevice({ visits: [visit] });
    await updateVisit(phone.session, visit.id, { notes: 'Side door' });
    phone.storage.beforeWrite = (key) => {
      if (key.startsWith(outboxPrefix)) {
        throw new Error('The app was killed.');
      }
    };
    await syncOnce(phone, {}, 'visit_deleted').catch(() => {});
    return launchDevice(phone.storage);
  }

  it('shows the write as pending only', async () => {
    const { getState } = await launchAfterInterruptedSync();

    expect(getState()).toMatchObject({ pendingCount: 1, rejections: [] });
  });

  it('lists the rejection once after the next sync', async () => {
    const phone = await launchAfterInterruptedSync();

    await syncOnce(phone, {}, 'visit_deleted');

    expect(phone.getState().rejections).toMatchObject([{ errorCode: 'visit_deleted' }]);
  });
});
