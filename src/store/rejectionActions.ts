// What the user can do with a write that the server refused.
import type { Rejection } from '@/models/mutations';

import { saveMutation } from './saveMutation';
import type { Session } from './session';

export async function discardRejection(session: Session, rejection: Rejection): Promise<void> {
  await session.outbox.removeRejection(rejection);
  session.store.setState({ rejections: session.outbox.rejections });
}

/** Queues the write under a new mutation id, since the server repeats its answer to the old one. */
export async function retryRejection(session: Session, rejection: Rejection): Promise<void> {
  await saveMutation(session, rejection.mutation, rejection.visitId);
  await discardRejection(session, rejection);
}
