// Creates a visit, or edits the one in the route's parameters.
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { EditorScreen } from '@/components/EditorScreen';
import { AddressSection } from '@/components/visitEditor/AddressSection';
import { ContactSection } from '@/components/visitEditor/ContactSection';
import { DeleteVisitButton } from '@/components/visitEditor/DeleteVisitButton';
import { IdentitySection } from '@/components/visitEditor/IdentitySection';
import { VisitUnavailableNotice } from '@/components/visits/VisitUnavailableNotice';
import { useEditor } from '@/hooks/useEditor';
import { useSession, useSessionState } from '@/hooks/useSession';
import { useLabels, useVisitSummary } from '@/hooks/useVisits';
import { t } from '@/i18n';
import { sortLabels } from '@/models/labels';
import { getDefaultScopeId } from '@/models/scopes';
import {
  createVisitFormSchema,
  getChangedVisitFields,
  getVisitFields,
  getVisitFormValues,
  type VisitFormValues,
} from '@/models/visitForm';
import type { StackScreenProps } from '@/navigation/routes';
import { assertVisitAvailable } from '@/store/assertVisitAvailable';
import { revealVisit } from '@/store/filterActions';
import { createVisit, updateVisit } from '@/store/visitActions';

export function VisitEditorScreen({
  navigation,
  route,
}: StackScreenProps<'VisitEditor'>): ReactElement {
  const visitId = route.params?.visitId ?? '';
  const isNew = visitId === '';
  const session = useSession();
  const summary = useVisitSummary(visitId);
  const scopeId = useSessionState(
    ({ records, user }) => records.visits.get(visitId)?.scopeId ?? getDefaultScopeId(user),
  );
  const labels = sortLabels(useLabels().filter((label) => label.scopeId === scopeId));

  // Read once, so that a sync replaces no typed text and its changes are not sent back.
  const [initialValues] = useState(() => getVisitFormValues(summary?.visit));
  const form = useForm<VisitFormValues>({
    resolver: zodResolver(createVisitFormSchema(initialValues)),
    defaultValues: initialValues,
  });
  const editor = useEditor({ isDirty: form.formState.isDirty });

  async function saveNewVisit(values: VisitFormValues): Promise<void> {
    const newVisitId = await createVisit(session, getVisitFields(values));
    revealVisit(session, newVisitId);
    editor.finish(() => navigation.replace('VisitDetail', { visitId: newVisitId }));
  }

  async function saveChanges(values: VisitFormValues): Promise<void> {
    assertVisitAvailable(session, visitId);
    await updateVisit(session, visitId, getChangedVisitFields(initialValues, values));
    editor.finish();
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(isNew ? 'visits.editor.newTitle' : 'visits.editor.editTitle')}
      onSave={form.handleSubmit(isNew ? saveNewVisit : saveChanges)}
    >
      {/* The user's own deletion is pending until the editor closes, and needs no notice. */}
      {!isNew && !editor.isPending && <VisitUnavailableNotice visitId={visitId} />}
      <IdentitySection form={form} labels={labels} shouldFocusName={isNew} />
      <AddressSection form={form} labels={labels} />
      <ContactSection form={form} />
      {summary && <DeleteVisitButton summary={summary} editor={editor} />}
    </EditorScreen>
  );
}
