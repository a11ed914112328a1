// Lets the owner choose the member who becomes the owner.
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useSession, useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { Family } from '@/models/records';
import { transferOwnership } from '@/store/familyActions';

import { FamilyActionDialog } from './FamilyActionDialog';
import { MemberAvatar } from './MemberAvatar';
import { RadioRow } from './RadioRow';

interface TransferDialogProps {
  family: Family;
  initialMemberId?: string;
  onContinue?: () => void;
  onClose: () => void;
}

export function TransferDialog({
  family,
  initialMemberId,
  ...callbacks
}: TransferDialogProps): ReactElement {
  const session = useSession();
  const userId = useSessionState((state) => state.user.id);
  const candidates = family.members.filter(({ id }) => id !== userId);
  const [selectedId, setSelectedId] = useState(
    candidates.length === 1 ? candidates[0]?.id : initialMemberId,
  );
  const newOwner = candidates.find(({ id }) => id === selectedId);

  return (
    <FamilyActionDialog
      title={t('family.transfer.title')}
      message={t('family.transfer.message')}
      confirmLabel={t('family.transfer.confirm')}
      successMessage={newOwner && t('family.transfer.confirmation', { name: newOwner.displayName })}
      onConfirm={newOwner && (() => transferOwnership(session, newOwner.id))}
      {...callbacks}
    >
      <View role="radiogroup" aria-label={t('family.members.owner')}>
        {candidates.map((member) => (
          <RadioRow
            key={member.id}
            title={member.displayName}
            leading={<MemberAvatar family={family} member={member} />}
            isSelected={member === newOwner}
            onSelect={() => setSelectedId(member.id)}
          />
        ))}
      </View>
    </FamilyActionDialog>
  );
}
