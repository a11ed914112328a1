// A decorative Ionicons glyph, hidden from screen readers.
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { useAppTheme } from '@/ui/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value. Defaults to the theme's text colour. */
  color?: string;
}

export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={size} color={color ?? colors.text} aria-hidden />;
}
