// A search input with a button that clears it.
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { t } from '@/i18n';
import { getInputThemeProps } from '@/ui/getInputThemeProps';
import { useAppTheme } from '@/ui/theme';
import { radii, shadows, sizes, spacing } from '@/ui/tokens';
import { inputTypography } from '@/ui/typography';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const theme = useAppTheme();
  const { colors } = theme;

  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search" size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
        {...getInputThemeProps(theme)}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.input,
    boxShadow: shadows.card,
  },
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
  },
});
