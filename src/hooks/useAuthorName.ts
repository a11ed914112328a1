// The name under which a journal entry's author appears.
import { t } from '@/i18n';
import type { JournalEntry } from '@/models/records';

import { useSessionState } from './useSession';

/** "You", a member's current name, the name stored with the entry, or "Former member". */
export function useAuthorName({ authorId, authorName }: JournalEntry): string {
  return useSessionState(({ user, family }) => {
    if (authorId === user.id) {
      return t('common.you');
    }
    const member = family?.members.find(({ id }) => id === authorId);
    return member?.displayName ?? authorName ?? t('family.formerMember');
  });
}
