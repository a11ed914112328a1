// The sheet or dialog that is open on the Family tab, and the transitions between them.
import type { ReactElement } from 'react';

import { useSession, useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { Family, FamilyMember } from '@/models/records';
import { dissolveFamily, regenerateInviteCode, removeMember } from '@/store/familyActions';

import { ActionSheet } from './ActionSheet';
import { FamilyActionDialog } from './FamilyActionDialog';
import { LeaveDialog } from './LeaveDialog';
import { TransferDialog } from './TransferDialog';

export type OverlayState =
  | { type: 'regenerate' | 'leave' | 'ownerLeave' | 'transferAndLeave' | 'dissolve' }
  | { type: 'transfer'; member?: FamilyMember }
  | { type: 'member' | 'remove'; member: FamilyMember };

interface FamilyOverlayProps {
  family: Family;
  state: OverlayState;
  onChange: (state: OverlayState | null) => void;
}

export function FamilyOverlay({ family, state, onChange }: FamilyOverlayProps): ReactElement {
  const session = useSession();
  const userId = useSessionState(({ user }) => user.id);
  const otherMembers = family.members.filter(({ id }) => id !== userId);
  const canTransfer = otherMembers.length > 0;
  const closeOverlay = (): void => onChange(null);

  switch (state.type) {
    case 'member':
      return (
        <ActionSheet
          title={state.member.displayName}
          actions={[
            {
              icon: 'swap-horizontal',
              title: t('family.transfer.action'),
              subtitle: t('family.transfer.memberHint'),
              onPress: () => onChange({ type: 'transfer', member: state.member }),
            },
            {
              icon: 'person-remove-outline',
              title: t('family.remove.action'),
              subtitle: t('family.remove.hint'),
              isDestructive: true,
              onPress: () => onChange({ type: 'remove', member: state.member }),
            },
          ]}
          onClose={closeOverlay}
        />
      );
    case 'remove':
      return (
        <FamilyActionDialog
          title={t('family.remove.title', { name: state.member.displayName })}
          message={t('family.remove.message')}
          confirmLabel={t('common.remove')}
          isDestructive
          successMessage={t('family.remove.confirmation', { name: state.member.displayName })}
          onConfirm={() => removeMember(session, state.member.id)}
          onClose={closeOverlay}
        />
      );
    case 'regenerate':
      return (
        <FamilyActionDialog
          title={t('family.regenerate.title')}
          message={t('family.regenerate.message')}
          confirmLabel={t('family.regenerate.confirm')}
          successMessage={t('family.regenerate.confirmation')}
          onConfirm={() => regenerateInviteCode(session)}
          onClose={closeOverlay}
        />
      );
    case 'transfer':
      return (
        <TransferDialog
          family={family}
          candidates={state.member ? [state.member] : otherMembers}
          onClose={closeOverlay}
        />
      );
    case 'ownerLeave':
      return (
        <ActionSheet
          title={t('family.leave.ownerTitle')}
          subtitle={t(canTransfer ? 'family.leave.ownerMessage' : 'family.leave.onlyMemberMessage')}
          actions={[
            canTransfer && {
              icon: 'swap-horizontal',
              title: t('family.transfer.action'),
              subtitle: t('family.transfer.hint'),
              onPress: () => onChange({ type: 'transferAndLeave' }),
            },
            {
              icon: 'trash-outline',
              title: t('family.dissolve.action'),
              subtitle: t('family.dissolve.hint'),
              isDestructive: true,
              onPress: () => onChange({ type: 'dissolve' }),
            },
          ]}
          onClose={closeOverlay}
        />
      );
    case 'transferAndLeave':
      return (
        <TransferDialog
          family={family}
          candidates={otherMembers}
          onContinue={() => onChange({ type: 'leave' })}
          onClose={closeOverlay}
        />
      );
    case 'leave':
      return <LeaveDialog family={family} onClose={closeOverlay} />;
    case 'dissolve':
      return (
        <FamilyActionDialog
          title={t('family.dissolve.title', { name: family.name })}
          message={t('family.dissolve.message')}
          confirmLabel={t('family.dissolve.confirm')}
          isDestructive
          onConfirm={() => dissolveFamily(session)}
          onClose={closeOverlay}
        />
      );
  }
}
