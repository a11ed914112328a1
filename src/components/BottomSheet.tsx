// A modal panel at the bottom of the screen.
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Pressable, ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardEvents } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useSwipeDown } from '@/hooks/useSwipeDown';
import { t } from '@/i18n';
import { useAppTheme } from '@/ui/theme';
import { radii, readableWidth, spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Asks for confirmation before the user closes the sheet. */
  isDirty?: boolean;
  onClose: () => void;
  /** Rendered outside the navigators, without their hooks. A text field goes last, above the buttons. */
  children: ReactNode;
}

/** The sheet is open for as long as it is mounted. */
export function BottomSheet({
  title,
  subtitle,
  isDirty = false,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const swipe = useSwipeDown(requestClose);
  useAndroidBack(requestClose);
  useEffect(() => {
    // The keyboard shortens the sheet, which can clip the text field at the end of its content.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      scrollViewRef.current?.scrollToEnd();
    });
    return () => subscription.remove();
  }, []);

  return (
    <Overlay>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
          />
        </Animated.View>
        <Animated.View entering={SlideInDown} exiting={SlideOutDown} style={styles.frame}>
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={[styles.panel, { backgroundColor: colors.surface }, swipe.style]}
          >
            <GestureDetector gesture={swipe.gesture}>
              <View collapsable={false}>
                <View style={[styles.handle, { backgroundColor: colors.divider }]} />
                <View style={styles.header}>
                  <View style={styles.titles}>
                    <AppText role="heading" variant="subtitle" numberOfLines={2}>
                      {title}
                    </AppText>
                    {subtitle ? (
                      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                        {subtitle}
                      </AppText>
                    ) : null}
                  </View>
                  <IconButton
                    variant="muted"
                    icon="close"
                    label={t('common.close')}
                    onPress={requestClose}
                  />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  frame: { ...readableWidth, flexShrink: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.overlay, borderTopRightRadius: radii.overlay },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.round,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
