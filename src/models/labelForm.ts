// The rules of the label editor's form.
import { z } from 'zod';

import type { LabelCreateFields } from '@/lib/api/generated/types.gen';
import { zLabelColor, zLabelCreateFields } from '@/lib/api/generated/zod.gen';

import { getLabelKey } from './labels';
import type { Label, LabelColor } from './records';

export type LabelFormValues = LabelCreateFields;

// Teal. The first colour, red, would make an empty form look invalid.
const PREFERRED_COLOR: LabelColor = '#0B7268';

function getLeastUsedColor(labels: readonly Label[]): LabelColor {
  const countUses = (color: LabelColor): number =>
    labels.filter((label) => label.color === color).length;
  return zLabelColor.options.reduce(
    (leastUsed, color) => (countUses(color) < countUses(leastUsed) ? color : leastUsed),
    PREFERRED_COLOR,
  );
}

export function getNewLabelValues(labels: readonly Label[], scopeId: string): LabelFormValues {
  const color = getLeastUsedColor(labels.filter((label) => label.scopeId === scopeId));
  return { scopeId, name: '', color };
}

function hasSameScopeAndName(label: Label, values: LabelFormValues): boolean {
  return label.scopeId === values.scopeId && getLabelKey(label.name) === getLabelKey(values.name);
}

/** `labelId` identifies the edited label, which may keep its name. */
export function createLabelFormSchema(
  labels: readonly Label[],
  labelId?: string,
): z.ZodType<LabelFormValues, LabelFormValues> {
  return zLabelCreateFields
    .extend({ name: z.string().trim().pipe(zLabelCreateFields.shape.name) })
    .refine(
      (values) =>
        !labels.some((label) => label.id !== labelId && hasSameScopeAndName(label, values)),
      { path: ['name'], params: { messageKey: 'errors.label_name_taken' } },
    );
}
