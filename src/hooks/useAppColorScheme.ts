// Resolves the Appearance setting to a colour scheme.
import { useEffect } from 'react';
import { Appearance as NativeAppearance, useColorScheme } from 'react-native';

import type { Appearance } from '@/store/device';
import type { ColorScheme } from '@/ui/palettes';

export function useAppColorScheme(appearance: Appearance): ColorScheme {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // The override makes system views, such as the date picker and share sheet, match the app.
  useEffect(() => {
    NativeAppearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return appearance === 'system' ? systemColorScheme : appearance;
}
