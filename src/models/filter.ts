// The search and filters that the Dashboard and the Map share.
import { getLabelKey } from './labels';
import type { Label } from './records';
import { matchesSearch, parseSearchTerms } from './search';
import type { VisitSummary } from './visitSummary';

export interface VisitFilter {
  query: string;
  /** A visit matches if it has any of these labels, or a same-named one of another scope. */
  labelIds: readonly string[];
  isFavouritesOnly: boolean;
}

/** The Dashboard's two views of the filtered visits, by the time of the last visit. */
export const SORT_ORDERS = ['newest', 'oldest'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export const EMPTY_FILTER: VisitFilter = { query: '', labelIds: [], isFavouritesOnly: false };

export function isFilterActive(filter: VisitFilter): boolean {
  return filter.query.trim() !== '' || filter.labelIds.length > 0 || filter.isFavouritesOnly;
}

/** The ids of the selected labels and of every label that shares a name with one. */
export function getMatchingLabelIds(
  selectedIds: readonly string[],
  labels: readonly Label[],
): string[] {
  const selectedKeys = labels
    .filter((label) => selectedIds.includes(label.id))
    .map((label) => getLabelKey(label.name));
  return labels
    .filter((label) => selectedKeys.includes(getLabelKey(label.name)))
    .map((label) => label.id);
}

/** Deselects labels that no longer exist. Returns `filter` itself if there are none. */
export function removeMissingLabels(
  filter: VisitFilter,
  labels: ReadonlyMap<string, Label>,
): VisitFilter {
  const labelIds = filter.labelIds.filter((labelId) => labels.has(labelId));
  return labelIds.length === filter.labelIds.length ? filter : { ...filter, labelIds };
}

export function filterVisits(
  summaries: readonly VisitSummary[],
  filter: VisitFilter,
  labels: readonly Label[],
): readonly VisitSummary[] {
  if (!isFilterActive(filter)) {
    return summaries;
  }
  const labelIds = new Set(getMatchingLabelIds(filter.labelIds, labels));
  const terms = parseSearchTerms(filter.query);
  return summaries.filter(
    (summary) =>
      (!filter.isFavouritesOnly || summary.isFavourite) &&
      (labelIds.size === 0 || summary.labels.some((label) => labelIds.has(label.id))) &&
      matchesSearch(summary, terms),
  );
}
