// Keeps a postponed copy choice reachable on the Family tab.
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { t } from '@/i18n';
import type { PendingSnapshot } from '@/models/records';

import { SnapshotDialog } from './SnapshotDialog';

export function SnapshotCard({ snapshot }: { snapshot: PendingSnapshot }): ReactElement {
  const { reason, familyName: name, visitCount: count } = snapshot;
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <Card isList>
      <ListRow
        leading={<IconTile icon="archive" swatch="amber" />}
        title={t(`family.snapshot.${reason}`, { name })}
        titleVariant="bodyStrong"
        subtitle={
          count > 0 ? t('family.snapshot.review', { count }) : t('family.snapshot.emptyMessage')
        }
        hasChevron
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <SnapshotDialog snapshot={snapshot} onPostpone={() => setIsDialogOpen(false)} />
      )}
    </Card>
  );
}
