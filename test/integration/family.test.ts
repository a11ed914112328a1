import {
  createFamily,
  dissolveFamily,
  joinFamily,
  leaveFamily,
  regenerateInviteCode,
  removeMember,
  resolveSnapshot,
  transferOwnership,
} from '@/store/familyActions';
import { createJournalEntry } from '@/store/journalActions';
import { closeSession } from '@/store/session';
import { createVisit, updateVisit } from '@/store/visitActions';

import { type NetworkState, signUpDevice, type TestDevice } from './devices';
import { setUpServer } from './setUpServer';

const server = setUpServer();
const firstContactAt = '2027-01-08';

let owner: TestDevice;
let member: TestDevice;
let visitId: string;
let inviteCode: string;

beforeEach(async () => {
  [owner, member] = await Promise.all([
    signUpDevice(server.url),
    signUpDevice(server.url, 'Daniel'),
  ]);
  visitId = await createVisit(owner.session, { name: 'Marta Okafor', firstContactAt });
  await createFamily(owner.session, { name: 'Bennett family', shouldMoveVisits: true });
  inviteCode = owner.state.family!.inviteCode;
  await joinFamily(member.session, { inviteCode });
  await owner.syncNow();
});

afterEach(() => Promise.all([closeSession(owner.session), closeSession(member.session)]));

/** The next family request reaches the server and gets no reply. `nextNetwork` then applies. */
function dropNextFamilyReply(device: TestDevice, nextNetwork: NetworkState = 'online') {
  const interceptors = device.session.client.instance.interceptors.request;
  const interceptorId = interceptors.use((config) => {
    if (device.network === 'losingReplies') {
      device.network = nextNetwork;
      interceptors.eject(interceptorId);
    } else if (config.url?.includes('/family')) {
      device.network = 'losingReplies';
    }
    return config;
  });
}

describe('after a lost reply', () => {
  it('completes creating a family', async () => {
    await leaveFamily(member.session, { shouldCopyVisits: false });
    dropNextFamilyReply(member);

    await createFamily(member.session, { name: 'Okafor family' });

    expect(member.state.family?.name).toBe('Okafor family');
  });

  it('completes a rejoin, with the count of skipped visits', async () => {
    await leaveFamily(member.session, { shouldCopyVisits: true });
    await createVisit(member.session, { name: 'Mr Tanaka', firstContactAt });
    dropNextFamilyReply(member);

    const result = await joinFamily(member.session, { inviteCode, shouldMoveVisits: true });

    expect(result).toEqual({ skippedVisitCount: 1 });
  });

  it('completes regenerating the code', async () => {
    dropNextFamilyReply(owner);

    await regenerateInviteCode(owner.session);

    expect(owner.state.family?.inviteCode).not.toBe(inviteCode);
  });

  it('completes a transfer', async () => {
    dropNextFamilyReply(owner);

    await transferOwnership(owner.session, member.state.user.id);

    expect(owner.state.family?.ownerId).toBe(member.state.user.id);
  });

  it('completes a removal', async () => {
    dropNextFamilyReply(owner);

    await removeMember(owner.session, member.state.user.id);

    expect(owner.state.family?.memberIds).toEqual([owner.state.user.id]);
  });

  it('completes dissolving', async () => {
    dropNextFamilyReply(owner);

    await dissolveFamily(owner.session);

    expect(owner.state.pendingSnapshots).toMatchObject([{ reason: 'dissolved', visitCount: 1 }]);
  });

  it('completes copying a snapshot', async () => {
    await dissolveFamily(owner.session);
    dropNextFamilyReply(owner);

    await resolveSnapshot(owner.session, owner.state.pendingSnapshots[0]!.id, {
      shouldCopyVisits: true,
    });

    expect(owner.visitNames).toEqual(['Marta Okafor']);
  });

  it('leaves with one copy when the pull fails too and the user retries', async () => {
    dropNextFamilyReply(member, 'offline');
    const firstAttempt = leaveFamily(member.session, { shouldCopyVisits: true });
    await expect(firstAttempt).rejects.toMatchObject({ code: 'outcome_unknown' });
    member.network = 'online';

    await leaveFamily(member.session, { shouldCopyVisits: true });

    expect(member.state.summaries).toMatchObject([{ visit: { originId: visitId } }]);
  });
});

it('delivers a member’s pending writes to the family before they leave', async () => {
  member.network = 'offline';
  await updateVisit(member.session, visitId, { notes: 'Use the side door' });
  await member.session.sync.waitUntilIdle();
  member.network = 'online';

  await leaveFamily(member.session, { shouldCopyVisits: false });

  await owner.syncNow();
  expect(owner.state.summaries).toMatchObject([{ visit: { notes: 'Use the side door' } }]);
});

it('removes the family’s visits from a former member’s storage', async () => {
  expect(member.storage.containsText('Marta Okafor')).toBe(true);

  await leaveFamily(member.session, { shouldCopyVisits: false });

  expect(member.storage.containsText('Marta Okafor')).toBe(false);
});

describe('a member who is removed while offline', () => {
  beforeEach(async () => {
    member.network = 'offline';
    await removeMember(owner.session, member.state.user.id);
  });

  async function reconnectMember() {
    member.network = 'online';
    await member.syncNow();
    await member.restartApp();
    await owner.syncNow();
  }

  it('keeps the visits created meanwhile as personal ones, with their journals', async () => {
    const newVisitId = await createVisit(member.session, { name: 'Mr Tanaka', firstContactAt });
    await createJournalEntry(member.session, {
      visitId: newVisitId,
      at: new Date().toISOString(),
      topics: 'Psalm 37',
    });

    await reconnectMember();

    expect(member.state.summaries).toMatchObject([
      {
        visit: { name: 'Mr Tanaka', scopeId: `user:${member.state.user.id}` },
        journal: [{ topics: 'Psalm 37' }],
      },
    ]);
    expect(owner.visitNames).toEqual(['Marta Okafor']);
  });

  it('keeps the text of their writes to the family’s visits', async () => {
    await updateVisit(member.session, visitId, { notes: 'Use the side door' });
    await createJournalEntry(member.session, {
      visitId,
      at: new Date().toISOString(),
      topics: 'Psalm 37',
    });

    await reconnectMember();

    expect(member.state.rejections).toMatchObject([
      { subjectName: 'Marta Okafor', mutation: { fields: { notes: 'Use the side door' } } },
      { subjectName: 'Marta Okafor', mutation: { fields: { topics: 'Psalm 37' } } },
    ]);
    expect(owner.state.summaries).toMatchObject([{ visit: { notes: '' }, journal: [] }]);
  });
});
