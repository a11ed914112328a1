// Signs out after a confirmation that counts the changes that the server does not have.
import { t } from '@/i18n';
import { signOut } from '@/store/authActions';
import { loadDrafts } from '@/store/journalDraftActions';
import type { Session } from '@/store/session';

import { useConfirm } from './useConfirm';
import { useDevice } from './useDevice';
import { useSession } from './useSession';

async function buildConfirmationMessage(session: Session): Promise<string> {
  const drafts = await loadDrafts(session);
  const { pendingCount, rejections } = session.store.getState();
  const paragraphs = [
    pendingCount > 0 && t('settings.signOut.pending', { count: pendingCount }),
    rejections.length > 0 && t('settings.signOut.rejected', { count: rejections.length }),
    drafts.length > 0 && t('settings.signOut.drafts', { count: drafts.length }),
    t('settings.signOut.message'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function useSignOut(): () => Promise<void> {
  const device = useDevice();
  const session = useSession();
  const confirm = useConfirm();

  return async () => {
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message: await buildConfirmationMessage(session),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) {
      await signOut(device, session);
    }
  };
}
