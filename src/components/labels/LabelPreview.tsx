// Shows the label that is being edited as it will look. Decorative: it repeats the form's values.
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Pill } from '@/components/Pill';
import { t } from '@/i18n';
import type { LabelFormValues } from '@/models/labelForm';
import { getSwatchName } from '@/ui/swatches';
import { spacing } from '@/ui/tokens';

export function LabelPreview({ control }: { control: Control<LabelFormValues> }): ReactElement {
  const [name, color] = useWatch({ control, name: ['name', 'color'] });
  const swatch = getSwatchName(color);

  return (
    <View aria-hidden style={styles.preview}>
      <IconTile icon="pricetag" swatch={swatch} size={56} />
      <Pill label={name.trim() || t('labels.editor.previewName')} swatch={swatch} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
});
