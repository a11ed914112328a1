// The labels that the Labels tab lists, by scope and with their usage counts.
import { countPersonalVisits } from './family';
import { getMatchingLabelIds } from './filter';
import { sortLabels } from './labels';
import type { Label, User } from './records';
import { getDefaultScopeId, getPersonalScopeId } from './scopes';
import type { VisitSummary } from './visitSummary';

export interface LabelUsage {
  label: Label;
  visitCount: number;
  /** The visits of the other scope's same-named label, which a filter by `label` matches too. */
  otherScopeVisitCount: number;
}

interface LabelSection {
  scopeId: string;
  /** Sorted by name, and never empty. */
  usages: LabelUsage[];
}

interface VisitState {
  summaries: readonly VisitSummary[];
  user: User;
}

/** Counts the visits that have any of `labelIds`. */
export function countLabelVisits(
  summaries: readonly VisitSummary[],
  labelIds: readonly string[],
): number {
  return summaries.filter(({ visit }) => visit.labelIds.some((id) => labelIds.includes(id))).length;
}

/** In a family, the personal scope's labels are in use only while there are personal visits. */
export function getLabelScopeIds(state: VisitState): string[] {
  const { user } = state;
  return user.familyId !== null && countPersonalVisits(state) > 0
    ? [user.familyId, getPersonalScopeId(user)]
    : [getDefaultScopeId(user)];
}

export function buildLabelSections(labels: readonly Label[], state: VisitState): LabelSection[] {
  const usages = sortLabels(labels).map((label) => {
    const otherScopeIds = getMatchingLabelIds([label.id], labels).filter((id) => id !== label.id);
    return {
      label,
      visitCount: countLabelVisits(state.summaries, [label.id]),
      otherScopeVisitCount: countLabelVisits(state.summaries, otherScopeIds),
    };
  });
  return getLabelScopeIds(state)
    .map((scopeId) => ({
      scopeId,
      usages: usages.filter(({ label }) => label.scopeId === scopeId),
    }))
    .filter((section) => section.usages.length > 0);
}
