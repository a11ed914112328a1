// Chooses the scope of a new label. Renders nothing unless the user has "Only me" visits.
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useShallow } from 'zustand/react/shallow';

import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { LabelFormValues } from '@/models/labelForm';
import { getLabelScopeIds } from '@/models/labelUsage';

export function LabelScopeField({
  control,
}: {
  control: Control<LabelFormValues>;
}): ReactElement | null {
  const { field } = useController({ control, name: 'scopeId' });
  const familyId = useSessionState((state) => state.user.familyId);
  const scopeIds = useSessionState(useShallow(getLabelScopeIds));

  if (scopeIds.length === 1) {
    return null;
  }
  const options = scopeIds.map((scopeId) => ({
    value: scopeId,
    label: t(scopeId === familyId ? 'labels.editor.familyScope' : 'labels.editor.personalScope'),
  }));
  return (
    <Field label={t('labels.editor.scope')}>
      <SegmentedControl
        label={t('labels.editor.scope')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
