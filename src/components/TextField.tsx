// An outlined text input with its label, hint and error.
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
} from 'react-native';

import { t } from '@/i18n';
import { getInputThemeProps } from '@/ui/getInputThemeProps';
import { useAppTheme } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { inputTypography } from '@/ui/typography';

import { Field } from './Field';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'secureTextEntry'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string | null;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  /** A control inside the outline, such as a plain `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  isPassword = false,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const theme = useAppTheme();
  const { colors } = theme;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = errorMessage ? colors.error : validBorderColor;

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          styles.outline,
          { borderColor, backgroundColor: colors.surface },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
          {...getInputThemeProps(theme)}
          {...(isPassword && PASSWORD_PROPS)}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.input,
  },
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * BORDER_WIDTH,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  // Grows with its text, then scrolls, so that it always fits above the keyboard.
  multiline: { minHeight: 66, maxHeight: 220, lineHeight: 21, textAlignVertical: 'top' },
});
