// Confirms a transfer of ownership. With several candidates, the owner chooses one.
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useSession } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { Family, FamilyMember } from '@/models/records';
import { transferOwnership } from '@/store/familyActions';

import { FamilyActionDialog } from './FamilyActionDialog';
import { MemberAvatar } from './MemberAvatar';
import { RadioRow } from './RadioRow';

interface TransferDialogProps {
  family: Family;
  candidates: FamilyMember[];
  onContinue?: () => void;
  onClose: () => void;
}

export function TransferDialog({
  family,
  candidates,
  ...callbacks
}: TransferDialogProps): ReactElement {
  const session = useSession();
  const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined;
  const [selectedId, setSelectedId] = useState(onlyCandidate?.id);
  const newOwner = candidates.find(({ id }) => id === selectedId);
  // If the selected member leaves meanwhile, the remaining one must still be chosen explicitly.
  const hasChoice = newOwner === undefined || candidates.length > 1;

  return (
    <FamilyActionDialog
      title={
        hasChoice
          ? t('family.transfer.title')
          : t('family.transfer.memberTitle', { name: newOwner.displayName })
      }
      message={t('family.transfer.message')}
      confirmLabel={t('family.transfer.confirm')}
      successMessage={newOwner && t('family.transfer.confirmation', { name: newOwner.displayName })}
      onConfirm={newOwner && (() => transferOwnership(session, newOwner.id))}
      {...callbacks}
    >
      {hasChoice && (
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
      )}
    </FamilyActionDialog>
  );
}
