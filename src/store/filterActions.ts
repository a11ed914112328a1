// Changes to the search and filters that the Dashboard and the Map share.
import { EMPTY_FILTER, filterVisits, getMatchingLabelIds, type VisitFilter } from '@/models/filter';

import type { Session } from './session';

export function updateFilter(session: Session, changes: Partial<VisitFilter>): void {
  session.store.setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
}

export function clearFilter(session: Session): void {
  updateFilter(session, EMPTY_FILTER);
}

/** Clears the filter if it hides the visit. */
export function revealVisit(session: Session, visitId: string): void {
  const { filter, records, summariesById } = session.store.getState();
  const summary = summariesById.get(visitId);
  if (summary && filterVisits([summary], filter, [...records.labels.values()]).length === 0) {
    clearFilter(session);
  }
}

/** Selects or deselects the label, together with any same-named label of the other scope. */
export function toggleLabelFilter(session: Session, labelId: string): void {
  const { filter, records } = session.store.getState();
  const toggledIds = getMatchingLabelIds([labelId], [...records.labels.values()]);
  const otherIds = filter.labelIds.filter((id) => !toggledIds.includes(id));
  const wasSelected = otherIds.length < filter.labelIds.length;
  updateFilter(session, { labelIds: wasSelected ? otherIds : [...otherIds, ...toggledIds] });
}
