// The publications placed: removable chips, an input and suggestions.
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import type { JournalEntryForm } from '@/hooks/useJournalEntryEditor';
import { t } from '@/i18n';
import { findPublicationError } from '@/models/journalEntryForm';
import { addPublication } from '@/models/publications';
import type { JournalEntry } from '@/models/records';
import { useAppTheme } from '@/ui/theme';

import { PublicationSuggestions } from './PublicationSuggestions';

interface PublicationsCardProps {
  form: JournalEntryForm;
  /** The visit's journal without the entry that is being edited. */
  otherEntries: readonly JournalEntry[];
}

export function PublicationsCard({ form, otherEntries }: PublicationsCardProps): ReactElement {
  const { control, getValues, setError, setValue } = form;
  const { colors } = useAppTheme();
  const input = useWatch({ control, name: 'publicationInput' });
  const { field } = useController({
    control,
    name: 'publications',
    rules: { deps: 'publicationInput' },
  });
  const titles = field.value;

  function addTitle(text: string): void {
    const message = findPublicationError(titles, text);
    if (message) {
      setError('publicationInput', { message });
    } else {
      setValue('publicationInput', '');
      field.onChange(addPublication(titles, text));
    }
  }

  function addTypedTitle(): void {
    addTitle(getValues('publicationInput'));
  }

  return (
    <Card>
      <Field label={t('journal.editor.publications')}>
        {titles.length > 0 && (
          <ChipGroup>
            {titles.map((title, index) => (
              <Chip
                key={index}
                isRemovable
                swatch="blue"
                label={title}
                onPress={() => field.onChange(titles.filter((other) => other !== title))}
              />
            ))}
          </ChipGroup>
        )}
        <FormTextField
          isLabelHidden
          control={control}
          name="publicationInput"
          label={t('journal.editor.publicationInput')}
          placeholder={t('journal.editor.publicationInput')}
          returnKeyType="done"
          submitBehavior={input ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={addTypedTitle}
          trailing={
            <IconButton
              variant="plain"
              icon="add-circle"
              iconColor={colors.primary}
              label={t('journal.editor.addPublication')}
              onPress={addTypedTitle}
            />
          }
        />
        <PublicationSuggestions
          query={input}
          addedTitles={titles}
          otherEntries={otherEntries}
          onSelect={addTitle}
        />
      </Field>
    </Card>
  );
}
