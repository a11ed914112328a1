// Text in the app's type scale and theme colours.
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/ui/palettes';
import { useAppTheme } from '@/ui/theme';
import { type TextVariant, typography } from '@/ui/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

// Titles start large. At 200% a single word would not fit a 320-point screen.
const MAX_TITLE_SCALE = 1.4;

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : undefined}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
