// Paper's dialog in the app's style.
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/ui/tokens';
import { useDialogStyle } from '@/ui/useDialogStyle';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { NoticeBanner } from './NoticeBanner';
import { Overlay } from './Overlay';

interface AppDialogProps {
  title: string;
  message?: string;
  /** Shown beneath the content, and scrolled into view. */
  errorMessage?: string | null;
  /** The buttons, with the main one last. */
  actions: ButtonProps[];
  /** Handles the backdrop and Android back. Without it, the user must choose an action. */
  onDismiss?: () => void;
  /** Extra content. A dialog does not avoid the keyboard, so text fields belong in a sheet. */
  children?: ReactNode;
}

/** The dialog is open for as long as it is mounted. */
export function AppDialog({
  title,
  message,
  errorMessage,
  actions,
  onDismiss,
  children,
}: AppDialogProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const dialogStyle = useDialogStyle({ maxWidth: 400, minSideMargin: spacing.lg });
  useAnnouncement(title);

  return (
    <Overlay>
      <Dialog
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        style={dialogStyle}
      >
        <View role="alertdialog" aria-modal aria-label={title} style={styles.body}>
          <ScrollView
            ref={scrollViewRef}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            {message ? <AppText color="textSecondary">{message}</AppText> : null}
            {children}
            {errorMessage ? (
              <View onLayout={() => scrollViewRef.current?.scrollToEnd()}>
                <NoticeBanner tone="error" message={errorMessage} />
              </View>
            ) : null}
          </ScrollView>
          <ButtonRow>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </ButtonRow>
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, gap: spacing.xl, margin: spacing.xl },
  content: { gap: spacing.sm },
});
