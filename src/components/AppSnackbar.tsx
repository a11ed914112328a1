// Paper's snackbar in the app's style, clear of the home indicator, the tab bar and the keyboard.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SnackbarAction } from '@/hooks/useSnackbar';
import { useTabBarInset, useTabBarOffset } from '@/hooks/useTabBarInset';
import { useAppTheme } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface AppSnackbarProps {
  message: string;
  action?: SnackbarAction;
  isTabBarVisible: boolean;
  onTimeout: () => void;
  onHeightChange: (height: number) => void;
}

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
const MAX_SHORT_MESSAGE_LENGTH = 40;

export function AppSnackbar({
  message,
  action,
  isTabBarVisible,
  onTimeout,
  onHeightChange,
}: AppSnackbarProps): ReactElement {
  const { colors } = useAppTheme();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const tabBarInset = useTabBarInset();
  const tabBarOffset = useTabBarOffset();
  const bottom = Math.max(
    isTabBarVisible ? tabBarInset : tabBarOffset,
    keyboardHeight + spacing.md,
  );
  const isShort = !action && message.length <= MAX_SHORT_MESSAGE_LENGTH;
  useAnnouncement(message);

  return (
    <Snackbar
      visible
      duration={isShort ? SHORT_DURATION_MS : LONG_DURATION_MS}
      onDismiss={onTimeout}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      wrapperStyle={[styles.wrapper, { bottom }]}
      style={styles.snackbar}
    >
      {/* Paper's own action never wraps, so with large text it leaves no room for the message. */}
      <View style={styles.row}>
        <AppText style={[styles.message, { color: colors.inverseOnSurface }]}>{message}</AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" style={{ color: colors.inversePrimary }}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    maxWidth: sizes.maxOverlayWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: 0,
  },
  snackbar: { margin: 0, borderRadius: radii.button },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  message: { flexGrow: 1, flexBasis: '55%', maxWidth: '100%' },
  // The touch target extends into the snackbar's padding.
  action: { padding: spacing.md, margin: -spacing.md },
});
