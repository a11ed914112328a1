// Writes to labels.
import type { LabelCreateFields, LabelUpdateFields } from '@/lib/api/generated/types.gen';

import { saveMutation } from './saveMutation';
import type { Session } from './session';

/** Returns the new label's id. */
export async function createLabel(session: Session, fields: LabelCreateFields): Promise<string> {
  const labelId = session.createId();
  await saveMutation(session, { type: 'label.create', recordId: labelId, fields }, null);
  return labelId;
}

/** `fields` holds only what the user changed. */
export function updateLabel(
  session: Session,
  labelId: string,
  fields: LabelUpdateFields,
): Promise<void> {
  return saveMutation(session, { type: 'label.update', recordId: labelId, fields }, null);
}

export function deleteLabel(session: Session, labelId: string): Promise<void> {
  return saveMutation(session, { type: 'label.delete', recordId: labelId }, null);
}
