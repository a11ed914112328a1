// The size and shape of a Paper dialog.
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from './tokens';

interface DialogStyleOptions {
  maxWidth: number;
  minSideMargin: number;
}

// Sizes are in points. On iOS, Paper gives `width` to an outer view and `maxWidth` and `maxHeight`
// to an inner one, so a percentage would leave the content smaller than its background.
export function useDialogStyle({ maxWidth, minSideMargin }: DialogStyleOptions): ViewStyle {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return {
    width: Math.min(maxWidth, width - 2 * minSideMargin),
    maxHeight: height - top - bottom - 2 * spacing.lg,
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radii.overlay,
  };
}
