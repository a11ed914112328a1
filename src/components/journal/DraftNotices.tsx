// A banner for each journal entry that was being written when the app was closed.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useSession } from '@/hooks/useSession';
import { useVisitSummary } from '@/hooks/useVisits';
import { t } from '@/i18n';
import type { JournalDraft } from '@/models/journalDraft';
import type { StackNavigation } from '@/navigation/routes';
import { loadDrafts } from '@/store/journalDraftActions';

interface DraftNoticeProps {
  draft: JournalDraft;
  isVisitNamed: boolean;
}

function DraftNotice({ draft, isVisitNamed }: DraftNoticeProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { visitId, editedEntryId } = draft;
  const name = useVisitSummary(visitId)?.visit.name;
  const message =
    isVisitNamed && name
      ? t('journal.draft.forVisit', { name })
      : t(editedEntryId ? 'journal.draft.editedEntry' : 'journal.draft.newEntry');

  function openEditor(): void {
    navigation.navigate('JournalEntryEditor', { visitId, entryId: editedEntryId ?? undefined });
  }

  return (
    <NoticeBanner
      tone="warning"
      icon="create-outline"
      message={message}
      action={{ label: t('journal.draft.continue'), onPress: openEditor }}
    />
  );
}

/** Without `visitId` it shows the drafts of all visits. */
export function DraftNotices({ visitId }: { visitId?: string }): ReactElement[] {
  const session = useSession();
  const [drafts, setDrafts] = useState<JournalDraft[]>([]);

  useFocusEffect(
    useCallback(() => {
      // After a failed read the drafts stay stored, and the next focus reads them again.
      loadDrafts(session).then(setDrafts, () => setDrafts([]));
    }, [session]),
  );

  return drafts
    .filter((draft) => !visitId || draft.visitId === visitId)
    .map((draft) => <DraftNotice key={draft.newEntryId} draft={draft} isVisitNamed={!visitId} />);
}
