// The labels that the Labels tab lists, by scope and with their usage counts.
import { countPersonalVisits } from './family';
import { sortLabels } from './labels';
import type { Label, User } from './records';
import { getDefaultScopeId, getPersonalScopeId } from './scopes';
import type { VisitSummary } from './visitSummary';

export interface LabelUsage {
  label: Label;
  visitCount: number;
}

export interface LabelSection {
  scopeId: string;
  /** Sorted by name, and never empty. */
  usages: LabelUsage[];
}

interface VisitState {
  summaries: readonly VisitSummary[];
  user: User;
}

export function countLabelVisits(summaries: readonly VisitSummary[], labelId: string): number {
  return summaries.filter(({ visit }) => visit.labelIds.includes(labelId)).length;
}

/** In a family, the personal scope's labels are in use only while there are personal visits. */
export function getLabelScopeIds(state: VisitState): string[] {
  const { user } = state;
  return user.familyId !== null && countPersonalVisits(state) > 0
    ? [user.familyId, getPersonalScopeId(user)]
    : [getDefaultScopeId(user)];
}

export function buildLabelSections(labels: readonly Label[], state: VisitState): LabelSection[] {
  const usages = sortLabels(labels).map((label) => ({
    label,
    visitCount: countLabelVisits(state.summaries, label.id),
  }));
  return getLabelScopeIds(state)
    .map((scopeId) => ({
      scopeId,
      usages: usages.filter(({ label }) => label.scopeId === scopeId),
    }))
    .filter((section) => section.usages.length > 0);
}
