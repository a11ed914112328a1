// Opens the entry editor on the stored draft, if there is one.
import { type ReactElement, useEffect, useState } from 'react';

import { EntryEditor } from '@/components/journal/EntryEditor';
import { useSession } from '@/hooks/useSession';
import type { JournalDraft } from '@/models/journalDraft';
import type { StackScreenProps } from '@/navigation/routes';
import { openDraft } from '@/store/journalDraftActions';

export function JournalEntryEditorScreen({
  route,
}: StackScreenProps<'JournalEntryEditor'>): ReactElement | null {
  const { visitId, entryId = null } = route.params;
  const session = useSession();
  const [draft, setDraft] = useState<JournalDraft | null>(null);

  useEffect(() => {
    void openDraft(session, visitId, entryId).then(setDraft);
  }, [session, visitId, entryId]);

  return draft && <EntryEditor key={draft.newEntryId} draft={draft} />;
}
