// The path of every write: into the outbox, onto the screens, then to the server.
import { applyOutbox } from '@/lib/sync/applyOutbox';
import type { MutationInput } from '@/models/mutations';
import { createRecordSet, type RecordSet } from '@/models/records';

import { publishRecords, type Session } from './session';

function getSubjectName(records: RecordSet, input: MutationInput, visitId: string | null): string {
  if (input.type === 'visit.create' || input.type === 'label.create') {
    return input.fields.name;
  }
  const subject = visitId ? records.visits.get(visitId) : records.labels.get(input.recordId);
  return subject?.name ?? '';
}

function isEmptyUpdate(input: MutationInput): boolean {
  return input.type.endsWith('.update') && Object.keys(input.fields ?? {}).length === 0;
}

/**
 * Resolves once the mutation is in storage and on screen; it never waits for the network.
 * Rejects with StorageError, and changes nothing, if storage fails.
 *
 * @param visitId The visit that the mutation concerns, or null for a label mutation.
 */
export async function saveMutation(
  session: Session,
  input: MutationInput,
  visitId: string | null,
): Promise<void> {
  if (isEmptyUpdate(input)) {
    return;
  }
  const item = await session.outbox.appendItem({
    mutation: { ...input, id: session.createId() },
    savedAt: new Date().toISOString(),
    visitId,
    subjectName: getSubjectName(session.store.getState().records, input, visitId),
  });

  const state = session.store.getState();
  const records = createRecordSet(state.records);
  applyOutbox(records, [item], state.user);
  publishRecords(session, records, visitId);
  session.sync.requestSync();
}
