import { updateVisit } from '@/store/visitActions';
import { createSignedInDevice, launchDevice, syncOnce } from '@test/createTestDevice';
import {
  buildFamily,
  buildJournalEntry,
  buildVisit,
  FAMILY_ID,
  PERSONAL_SCOPE_ID,
  USER_ID,
} from '@test/factories';

import { getScopeKey, getUserKeys } from './keys';

const marta = buildVisit({ id: '00000000-0000-4000-8000-000000000a01', name: 'Marta' });
const tanaka = buildVisit({ id: '00000000-0000-4000-8000-000000000a02', name: 'Tanaka' });
const martaShardKey = getScopeKey(getUserKeys(USER_ID), PERSONAL_SCOPE_ID, 1);
const family = buildFamily();

it('loads pulled records with no network', async () => {
  const entry = buildJournalEntry({ visitId: marta.id });
  const phone = await createSignedInDevice({ visits: [marta], journalEntries: [entry] });

  const { getState } = await launchDevice(phone.storage);

  expect(getState().summaries).toMatchObject([{ visit: marta, journal: [entry] }]);
});

it('rewrites only the shard that a pull touched', async () => {
  const phone = await createSignedInDevice({ visits: [marta, tanaka] });
  phone.storage.changedKeys = [];

  await syncOnce(phone, { visits: [{ ...marta, notes: 'Side door' }] });

  const shardKeys = phone.storage.changedKeys.filter((key) => /:\d+$/.test(key));
  expect(shardKeys).toEqual([martaShardKey]);
});

it('removes a tombstoned entry from its journal and from storage', async () => {
  const entry = buildJournalEntry({ visitId: marta.id, topics: 'Psalm 37' });
  const phone = await createSignedInDevice({ visits: [marta], journalEntries: [entry] });

  await syncOnce(phone, { tombstones: [{ recordType: 'journalEntry', recordId: entry.id }] });

  expect(phone.getState().summaries[0]?.journal).toEqual([]);
  expect(phone.storage.containsText('Psalm 37')).toBe(false);
});

it('keeps the other records in the shard of a tombstoned visit', async () => {
  const sameShardVisit = buildVisit({ id: '00000000-0000-4000-8000-000000000b01' });
  const phone = await createSignedInDevice({ visits: [marta, sameShardVisit] });

  await syncOnce(phone, { tombstones: [{ recordType: 'visit', recordId: marta.id }] });

  const { getState } = await launchDevice(phone.storage);
  expect(getState().summaries).toMatchObject([{ visit: sameShardVisit }]);
});

it('shows the family’s record where both scopes hold an id', async () => {
  const familyMarta = { ...marta, scopeId: FAMILY_ID };

  const { getState } = await createSignedInDevice({ family, visits: [familyMarta, marta] });

  expect(getState().summaries).toMatchObject([{ visit: familyMarta }]);
});

it('removes a scope that the server no longer lists', async () => {
  const phone = await createSignedInDevice({ family, visits: [{ ...marta, scopeId: FAMILY_ID }] });

  await syncOnce(phone, { family: null });

  expect(phone.getState().summaries).toEqual([]);
  expect(phone.storage.containsText('Marta')).toBe(false);
});

it('removes a scope that the server no longer lists while storage is full', async () => {
  const phone = await createSignedInDevice({ family, visits: [{ ...marta, scopeId: FAMILY_ID }] });
  phone.storage.setFull(true);

  await syncOnce(phone, { family: null, visits: [tanaka] }).catch(() => {});

  expect(phone.storage.containsText('Marta')).toBe(false);
});

describe.each([
  ['truncated', '{"visits":[{"id'],
  ['of the wrong shape', '{"visits":7}'],
])('with a shard that is %s', (_description, corruptValue) => {
  async function launchWithCorruptShard() {
    const phone = await createSignedInDevice({ visits: [marta, tanaka] });
    await updateVisit(phone.session, tanaka.id, { notes: 'Side door' });
    phone.storage.values.set(martaShardKey, corruptValue);
    return launchDevice(phone.storage);
  }

  it('still shows the other records and the outbox', async () => {
    const { getState } = await launchWithCorruptShard();

    expect(getState().summaries).toMatchObject([{ visit: { name: 'Tanaka', notes: 'Side door' } }]);
  });

  it('pulls the scope from the beginning', async () => {
    const phone = await launchWithCorruptShard();

    await syncOnce(phone);

    expect(phone.server.getRequestBodies('POST /sync/pull')).toEqual([{ cursors: {} }]);
  });

  it('pulls from the beginning again after a repair that was interrupted', async () => {
    const phone = await launchWithCorruptShard();
    phone.storage.beforeWrite = () => {
      if (phone.storage.values.get(martaShardKey) !== corruptValue) {
        throw new Error('The app was killed.');
      }
    };
    await syncOnce(phone, { visits: [marta] }).catch(() => {});

    const { session } = await launchDevice(phone.storage);

    expect(session.replica.getCursors()).toEqual({});
  });

  it('replaces the scope with what that pull returns', async () => {
    const phone = await launchWithCorruptShard();

    await syncOnce(phone, { visits: [marta] });

    const { getState } = await launchDevice(phone.storage);
    expect(getState().summaries).toMatchObject([{ visit: marta }]);
  });
});
