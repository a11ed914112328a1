// A list row with a visit's icon, name and full address.
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { getVisitAppearance } from '@/components/visits/visitAppearance';
import { t } from '@/i18n';
import type { VisitSummary } from '@/models/visitSummary';

interface VisitRowProps {
  summary: VisitSummary;
  onPress: () => void;
}

export function VisitRow({ summary: { visit, labels }, onPress }: VisitRowProps): ReactElement {
  return (
    <ListRow
      title={visit.name}
      titleVariant="cardTitle"
      subtitle={visit.address || t('visits.noAddress')}
      leading={<IconTile {...getVisitAppearance(visit.type, labels)} />}
      hasChevron
      onPress={onPress}
    />
  );
}
