// Marks a visit whose follow-up or reminder is due today or overdue.
import type { ReactElement } from 'react';

import { Pill } from '@/components/Pill';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { findFollowUp } from '@/models/followUps';
import type { VisitSummary } from '@/models/visitSummary';

export function DuePill({ summary }: { summary: VisitSummary }): ReactElement | null {
  const status = findFollowUp(summary, useNow())?.status;
  if (status !== 'today' && status !== 'overdue') {
    return null;
  }
  return <Pill swatch="red" icon="alarm" label={t(`followUps.due.${status}`)} />;
}
