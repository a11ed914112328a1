// Confirms leaving the family, with the choice to keep a copy of its visits.
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useSession, useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { countScopeVisits } from '@/models/family';
import type { Family } from '@/models/records';
import { leaveFamily } from '@/store/familyActions';

import { FamilyActionDialog } from './FamilyActionDialog';
import { RadioRow } from './RadioRow';

interface LeaveDialogProps {
  family: Family;
  onClose: () => void;
}

export function LeaveDialog({ family: { id, name }, onClose }: LeaveDialogProps): ReactElement {
  const session = useSession();
  const visitCount = useSessionState((state) => countScopeVisits(state.summaries, id));
  const [shouldCopyVisits, setShouldCopyVisits] = useState(true);

  return (
    <FamilyActionDialog
      title={t('family.leave.title', { name })}
      message={t('family.leave.message')}
      confirmLabel={t('family.leave.confirm')}
      isDestructive
      successMessage={t('family.leave.confirmation', { name })}
      onConfirm={() => leaveFamily(session, { shouldCopyVisits })}
      onClose={onClose}
    >
      {visitCount > 0 && (
        <View role="radiogroup" aria-label={t('family.leave.action')}>
          <RadioRow
            title={t('family.leave.copy', { count: visitCount })}
            subtitle={t('family.leave.copyHint')}
            isSelected={shouldCopyVisits}
            onSelect={() => setShouldCopyVisits(true)}
          />
          <RadioRow
            title={t('family.leave.noCopy')}
            subtitle={t('family.leave.noCopyHint')}
            isSelected={!shouldCopyVisits}
            onSelect={() => setShouldCopyVisits(false)}
          />
        </View>
      )}
    </FamilyActionDialog>
  );
}
