// The Visit Editor's address and location.
import type { ReactElement } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FormError } from '@/components/FormError';
import { FormTextField } from '@/components/FormTextField';
import { LocationField } from '@/components/map/LocationField';
import { getVisitAppearance } from '@/components/visits/visitAppearance';
import type { LocationLookup } from '@/hooks/useLocationLookup';
import { t } from '@/i18n';
import type { Label } from '@/models/records';
import type { VisitFormValues } from '@/models/visitForm';
import { sizes } from '@/ui/tokens';

interface AddressSectionProps {
  form: UseFormReturn<VisitFormValues>;
  /** The labels of the visit's scope. */
  labels: readonly Label[];
  lookup: LocationLookup;
}

export function AddressSection({ form, labels, lookup }: AddressSectionProps): ReactElement {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'coordinates' });
  const [address, type, labelIds] = useWatch({ control, name: ['address', 'type', 'labelIds'] });
  const selectedLabels = labelIds.flatMap((id) => labels.find((label) => label.id === id) ?? []);

  return (
    <Card>
      <FormTextField
        multiline
        control={control}
        name="address"
        label={t('visits.editor.address')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.addressInput}
      />
      <LocationField
        coordinates={field.value}
        address={address}
        appearance={getVisitAppearance(type, selectedLabels)}
        lookup={lookup}
        onChange={field.onChange}
      />
      <FormError message={fieldState.invalid ? t('visits.editor.invalidLocation') : null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  addressInput: { minHeight: sizes.touchTarget },
});
