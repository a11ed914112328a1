// Label names identify labels across scopes.
import type { Label } from './records';

/** The form in which names are compared. Upper case first, so that "ß" equals "SS". */
export function getLabelKey(name: string): string {
  return name.trim().normalize('NFC').toUpperCase().toLowerCase();
}

export function sortLabels(labels: Iterable<Label>): Label[] {
  return [...labels].sort((first, second) => first.name.localeCompare(second.name));
}

/** One label per name, sorted. Where scopes share a name, `preferredScopeId` supplies the label. */
export function getDistinctLabels(labels: Iterable<Label>, preferredScopeId: string): Label[] {
  const labelsByKey = new Map<string, Label>();
  for (const label of labels) {
    const key = getLabelKey(label.name);
    if (!labelsByKey.has(key) || label.scopeId === preferredScopeId) {
      labelsByKey.set(key, label);
    }
  }
  return sortLabels(labelsByKey.values());
}
