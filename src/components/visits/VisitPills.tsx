// A visit's labels, and "Only me" if the user's family cannot see the visit.
import type { ReactElement, ReactNode } from 'react';

import { PillGroup } from '@/components/ChipGroup';
import { Pill } from '@/components/Pill';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { isHiddenFromFamily } from '@/models/scopes';
import type { VisitSummary } from '@/models/visitSummary';
import { getSwatchName } from '@/ui/swatches';

interface VisitPillsProps {
  summary: VisitSummary;
  /** One pill counts the labels beyond this number. */
  maxLabelCount?: number;
  /** Further items at the end of the row. */
  children?: ReactNode;
}

export function VisitPills({
  summary,
  maxLabelCount = Infinity,
  children,
}: VisitPillsProps): ReactElement | null {
  const { visit, labels } = summary;
  const isPrivate = useSessionState(({ user }) => isHiddenFromFamily(visit, user));
  const hiddenLabelCount = labels.length - maxLabelCount;
  if (labels.length === 0 && !isPrivate && !children) {
    return null;
  }

  return (
    <PillGroup>
      {labels.slice(0, maxLabelCount).map((label) => (
        <Pill key={label.id} label={label.name} swatch={getSwatchName(label.color)} />
      ))}
      {hiddenLabelCount > 0 && (
        <Pill label={t('visits.moreLabels', { count: hiddenLabelCount })} swatch="slate" />
      )}
      {isPrivate && <Pill label={t('visits.onlyMe')} swatch="slate" icon="lock-closed" />}
      {children}
    </PillGroup>
  );
}
