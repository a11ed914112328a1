// The bar at the top of an editor: round close, title and round save.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { useAppTheme } from '@/ui/theme';
import { readableWidth, spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface EditorBarProps {
  title: string;
  subtitle?: string;
  /** The save button's accessible name. Defaults to "Save". */
  saveLabel?: string;
  isSaving?: boolean;
  isSaveDisabled?: boolean;
  onClose: () => void;
  onSave: () => void;
}

export function EditorBar({
  title,
  subtitle,
  saveLabel = t('common.save'),
  isSaving,
  isSaveDisabled,
  onClose,
  onSave,
}: EditorBarProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <View style={styles.row}>
        <IconButton variant="muted" icon="close" label={t('common.close')} onPress={onClose} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="heading"
            color="primary"
            numberOfLines={2}
            style={styles.text}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton
          variant="primary"
          icon="checkmark"
          label={saveLabel}
          isLoading={isSaving}
          disabled={isSaveDisabled}
          onPress={onSave}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: {
    ...readableWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  text: { textAlign: 'center' },
});
