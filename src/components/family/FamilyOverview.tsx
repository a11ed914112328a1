// The Family tab within a group: the invite code, the members and what the user may do.
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { isFamilyFull } from '@/models/family';
import type { Family } from '@/models/records';

import { FamilyOverlay, type OverlayState } from './FamilyOverlay';
import { InviteCodeCard } from './InviteCodeCard';
import { MemberList } from './MemberList';

export function FamilyOverview({ family }: { family: Family }): ReactElement {
  const isOwner = useSessionState((state) => state.user.id === family.ownerId);
  const [overlay, setOverlay] = useState<OverlayState | null>(null);

  return (
    <>
      <InviteCodeCard family={family} />
      {isFamilyFull(family) && (
        <NoticeBanner icon="people-outline" message={t('family.invite.full')} />
      )}
      <MemberList
        family={family}
        onOpenOptions={(member) => setOverlay({ type: 'member', member })}
      />
      <Card isList>
        {isOwner && (
          <ListRow
            icon="refresh-outline"
            title={t('family.regenerate.action')}
            onPress={() => setOverlay({ type: 'regenerate' })}
          />
        )}
        {isOwner && family.members.length > 1 && (
          <ListRow
            icon="swap-horizontal-outline"
            title={t('family.transfer.action')}
            onPress={() => setOverlay({ type: 'transfer' })}
          />
        )}
        <ListRow
          icon="exit-outline"
          title={t('family.leave.action')}
          onPress={() => setOverlay({ type: isOwner ? 'ownerLeave' : 'leave' })}
        />
        {isOwner && (
          <ListRow
            icon="trash-outline"
            title={t('family.dissolve.action')}
            isDestructive
            onPress={() => setOverlay({ type: 'dissolve' })}
          />
        )}
      </Card>
      {overlay && <FamilyOverlay family={family} state={overlay} onChange={setOverlay} />}
    </>
  );
}
