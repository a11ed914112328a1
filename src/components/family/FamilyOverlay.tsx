// The sheet or dialog that is open on the Family tab, and the transitions between them.
import type { ReactElement } from 'react';

import { useSession } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { Family, FamilyMember } from '@/models/records';
import { dissolveFamily, regenerateInviteCode, removeMember } from '@/store/familyActions';

import { FamilyActionDialog } from './FamilyActionDialog';
import { LeaveDialog } from './LeaveDialog';
import { MemberSheet } from './MemberSheet';
import { OwnerLeaveSheet } from './OwnerLeaveSheet';
import { TransferDialog } from './TransferDialog';

export type OverlayState =
  | { type: 'regenerate' | 'leave' | 'ownerLeave' | 'transferAndLeave' | 'dissolve' }
  | { type: 'transfer'; memberId?: string }
  | { type: 'member' | 'remove'; member: FamilyMember };

interface FamilyOverlayProps {
  family: Family;
  state: OverlayState;
  onChange: (state: OverlayState | null) => void;
}

export function FamilyOverlay({ family, state, onChange }: FamilyOverlayProps): ReactElement {
  const session = useSession();
  const closeOverlay = (): void => onChange(null);

  switch (state.type) {
    case 'member':
      return (
        <MemberSheet
          member={state.member}
          onTransfer={() => onChange({ type: 'transfer', memberId: state.member.id })}
          onRemove={() => onChange({ type: 'remove', member: state.member })}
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
        <TransferDialog family={family} initialMemberId={state.memberId} onClose={closeOverlay} />
      );
    case 'ownerLeave':
      return (
        <OwnerLeaveSheet
          canTransfer={family.members.length > 1}
          onTransfer={() => onChange({ type: 'transferAndLeave' })}
          onDissolve={() => onChange({ type: 'dissolve' })}
          onClose={closeOverlay}
        />
      );
    case 'transferAndLeave':
      return (
        <TransferDialog
          family={family}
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
