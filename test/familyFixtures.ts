// FakeServer replies for the family routes.
import type { PendingSnapshot } from '@/models/records';

import { answerPushes, type SignedInDevice } from './createTestDevice';
import { buildPullResponse, type ServerData } from './factories';

export const SNAPSHOT: PendingSnapshot = {
  id: '00000000-0000-4000-8000-00000000005a',
  familyName: 'Bennett family',
  reason: 'removed',
  visitCount: 12,
};

/** Makes syncs succeed. They pull `data`, with the current family and snapshots as defaults. */
export function answerSyncs({ server, getState }: SignedInDevice, data: ServerData = {}) {
  const { family, pendingSnapshots } = getState();
  answerPushes(server);
  server.setReply('POST /sync/pull', buildPullResponse({ family, pendingSnapshots, ...data }));
}

/** Answers `route` with `status`. Syncs pull no change before that request, and `result` after it. */
export function answerFamilyRequest(
  app: SignedInDevice,
  route: string,
  result: ServerData,
  status = 204,
) {
  answerSyncs(app);
  app.server.setHandler(route, () => {
    answerSyncs(app, result);
    return { status, data: undefined };
  });
}
