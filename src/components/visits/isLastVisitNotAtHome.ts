// Whether the last-visit date on a card or callout is that of a `not_at_home` entry.
import type { VisitSummary } from '@/models/visitSummary';

export function isLastVisitNotAtHome({ journal, lastVisitTime }: VisitSummary): boolean {
  return journal.some(
    ({ outcome, at }) => outcome === 'not_at_home' && Date.parse(at) === lastVisitTime,
  );
}
