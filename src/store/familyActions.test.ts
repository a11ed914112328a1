import { randomUUID } from 'node:crypto';

import { createSignedInDevice } from '@test/createTestDevice';
import { buildFamily, buildVisit } from '@test/factories';
import { answerFamilyRequest, answerSyncs } from '@test/familyFixtures';

import { dissolveFamily, joinFamily, leaveFamily } from './familyActions';
import { createVisit } from './visitActions';

const family = buildFamily();
const { inviteCode } = family;
const JOIN_ROUTE = 'POST /family/join';

it('sends the outbox before the request, and pulls after it', async () => {
  const app = await createSignedInDevice({ family });
  await createVisit(app.session, { name: 'Marta Okafor', firstContactAt: '2027-01-08' });
  await app.session.sync.waitUntilIdle();
  const previousRequestCount = app.server.requests.length;
  answerFamilyRequest(app, 'POST /family/leave', { family: null });

  await leaveFamily(app.session, { shouldCopyVisits: true });

  expect(app.server.requests.slice(previousRequestCount).map(({ route }) => route)).toEqual([
    'POST /sync/push',
    'POST /sync/pull',
    'POST /family/leave',
    'POST /sync/pull',
  ]);
});

it('sends no request when the sync before it fails', async () => {
  const { session, server } = await createSignedInDevice();

  await expect(joinFamily(session, { inviteCode })).rejects.toMatchObject({ code: 'unreachable' });

  expect(server.getRequestBodies(JOIN_ROUTE)).toEqual([]);
});

it('succeeds after a gateway timeout if the pull shows the change', async () => {
  const app = await createSignedInDevice();
  answerFamilyRequest(app, JOIN_ROUTE, { family }, 504);

  await joinFamily(app.session, { inviteCode });

  expect(app.getState().family).toEqual(family);
});

it('fails after a lost request if the pull shows no change', async () => {
  const app = await createSignedInDevice();
  answerSyncs(app);

  await expect(joinFamily(app.session, { inviteCode })).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it('reports an unknown outcome when the pull after the request fails', async () => {
  const app = await createSignedInDevice();
  answerSyncs(app);
  app.server.setHandler(JOIN_ROUTE, () => {
    app.server.clearHandlers();
    return { status: 504, data: undefined };
  });

  await expect(joinFamily(app.session, { inviteCode })).rejects.toMatchObject({
    code: 'outcome_unknown',
  });
});

it('sends no request when the sync shows that an earlier attempt was applied', async () => {
  const app = await createSignedInDevice();
  answerSyncs(app, { family });

  await joinFamily(app.session, { inviteCode });

  expect(app.server.getRequestBodies(JOIN_ROUTE)).toEqual([]);
});

it('does not dissolve a family other than the one that the user saw', async () => {
  const app = await createSignedInDevice({ family });
  answerSyncs(app, { family: buildFamily({ id: randomUUID() }) });

  await dissolveFamily(app.session);

  expect(app.server.getRequestBodies('DELETE /family')).toHaveLength(0);
});

it('moves no visit that arrives from another device without the user being asked', async () => {
  const app = await createSignedInDevice();
  answerFamilyRequest(app, JOIN_ROUTE, { family });
  answerSyncs(app, { visits: [buildVisit()] });

  await joinFamily(app.session, { inviteCode });

  expect(app.server.getRequestBodies(JOIN_ROUTE)).toEqual([
    { inviteCode, shouldMoveVisits: false },
  ]);
});
