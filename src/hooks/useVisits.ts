// The visits and labels that screens show.
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { filterVisits } from '@/models/filter';
import type { Label } from '@/models/records';
import type { VisitSummary } from '@/models/visitSummary';

import { useSessionState } from './useSession';

/** Undefined if the visit is deleted or the user can no longer read it. */
export function useVisitSummary(visitId: string): VisitSummary | undefined {
  return useSessionState((state) => state.summariesById.get(visitId));
}

/** The labels of both scopes, unsorted. */
export function useLabels(): readonly Label[] {
  return useSessionState(useShallow((state) => [...state.records.labels.values()]));
}

/** The visits that match the shared search and filters, most recently visited first. */
export function useFilteredVisits(): readonly VisitSummary[] {
  const summaries = useSessionState((state) => state.summaries);
  const filter = useSessionState((state) => state.filter);
  const labels = useLabels();
  return useMemo(() => filterVisits(summaries, filter, labels), [summaries, filter, labels]);
}
