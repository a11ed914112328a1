// Themes the parts of a TextInput that styles cannot reach.
import { Platform, type TextInputProps } from 'react-native';

import { blendColors } from './blendColors';
import type { AppTheme } from './theme';

export function getInputThemeProps({ colors, dark }: AppTheme): TextInputProps {
  return {
    keyboardAppearance: dark ? 'dark' : 'light',
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    // iOS lightens the selection colour itself, whereas Android paints it as given.
    selectionColor:
      Platform.OS === 'ios' ? colors.primary : blendColors(colors.primary, colors.surface, 0.3),
  };
}
