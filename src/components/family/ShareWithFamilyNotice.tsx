// On the Detail of an "Only me" visit: offers to share it, unless the family already has it.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconParagraph } from '@/components/IconParagraph';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useSession, useSessionState } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import { findFamilyDuplicate } from '@/models/family';
import type { Family, Visit } from '@/models/records';
import type { VisitSummary } from '@/models/visitSummary';
import type { StackNavigation } from '@/navigation/routes';
import { moveVisitToFamily } from '@/store/visitActions';
import { playSaveHaptic } from '@/ui/haptics';

function DuplicateCard({ duplicate }: { duplicate: Visit }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const messageKey = duplicate.deleted ? 'deletedDuplicateMessage' : 'duplicateMessage';

  return (
    <Card>
      <IconParagraph
        icon="copy"
        swatch="slate"
        title={t('family.shareVisit.duplicateTitle')}
        message={t(`family.shareVisit.${messageKey}`)}
      />
      <Button
        variant="tonal"
        label={t('family.shareVisit.openDuplicate')}
        onPress={() => navigation.push('VisitDetail', { visitId: duplicate.id })}
      />
    </Card>
  );
}

function PersonalVisitCard({ visit, family }: { visit: Visit; family: Family }): ReactElement {
  const session = useSession();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { run } = useAsyncAction();
  const duplicate = useSessionState(({ records }) =>
    findFamilyDuplicate(visit, records.visits, family.id),
  );

  async function shareVisit(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('family.shareVisit.confirmTitle', { name: visit.name }),
      message: t('family.shareVisit.confirmMessage', { name: family.name }),
      confirmLabel: t('common.share'),
    });
    if (isConfirmed) {
      await moveVisitToFamily(session, visit.id);
      playSaveHaptic();
      showSnackbar(t('family.shareVisit.confirmation'));
    }
  }

  if (duplicate) {
    return <DuplicateCard duplicate={duplicate} />;
  }
  return (
    <Card>
      <IconParagraph
        icon="lock-closed"
        swatch="slate"
        title={t('family.shareVisit.title')}
        message={t('family.shareVisit.message')}
      />
      <Button
        variant="tonal"
        icon="people-outline"
        label={t('family.shareVisit.action')}
        onPress={() => run(shareVisit)}
      />
    </Card>
  );
}

export function ShareWithFamilyNotice({ summary }: { summary: VisitSummary }): ReactElement | null {
  const family = useSessionState((state) => state.family);
  if (!family || summary.visit.scopeId === family.id) {
    return null;
  }
  return <PersonalVisitCard visit={summary.visit} family={family} />;
}
