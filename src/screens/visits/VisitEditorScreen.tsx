// Creates a visit, or edits the one in the route's parameters.
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, use, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { EditorScreen } from '@/components/EditorScreen';
import { AddressSection } from '@/components/visitEditor/AddressSection';
import { ContactSection } from '@/components/visitEditor/ContactSection';
import { DeleteVisitButton } from '@/components/visitEditor/DeleteVisitButton';
import { IdentitySection } from '@/components/visitEditor/IdentitySection';
import { VisitUnavailableNotice } from '@/components/visits/VisitUnavailableNotice';
import { useEditor } from '@/hooks/useEditor';
import { useLocationLookup } from '@/hooks/useLocationLookup';
import { useSession, useSessionState } from '@/hooks/useSession';
import { HideSnackbarContext, useSnackbar } from '@/hooks/useSnackbar';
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
  const showSnackbar = useSnackbar();
  const hideSnackbar = use(HideSnackbarContext);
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
  const address = useWatch({ control: form.control, name: 'address' });
  const lookup = useLocationLookup(address, (coordinates) =>
    form.setValue('coordinates', coordinates, { shouldDirty: true, shouldValidate: true }),
  );
  // The user's own deletion is pending until the editor closes, and needs no notice.
  const isUnavailable = !isNew && !summary && !editor.isPending;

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

  async function saveVisit(): Promise<void> {
    // The message of a previous, refused save would outlive the editor.
    hideSnackbar();
    const lookupResult = await lookup.waitForResult();
    if (lookupResult === null || lookupResult.status === 'found') {
      await form.handleSubmit(isNew ? saveNewVisit : saveChanges)();
    } else if (lookupResult.status === 'failed') {
      // The lookup's own message can be scrolled out of view.
      showSnackbar(t('map.location.notSaved'));
    }
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(isNew ? 'visits.editor.newTitle' : 'visits.editor.editTitle')}
      blockingNotice={isUnavailable ? <VisitUnavailableNotice visitId={visitId} /> : null}
      onSave={saveVisit}
    >
      <IdentitySection form={form} labels={labels} shouldFocusName={isNew} />
      <AddressSection form={form} labels={labels} lookup={lookup} />
      <ContactSection form={form} />
      {summary && <DeleteVisitButton summary={summary} editor={editor} />}
    </EditorScreen>
  );
}
