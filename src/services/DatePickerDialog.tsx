// The dialog with Cancel and Done around a date or time control that has no dialog of its own.
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Dialog, Portal } from 'react-native-paper';

import { t } from '@/i18n';
import { radii, sizes, spacing } from '@/ui/tokens';
import { useDialogStyle } from '@/ui/useDialogStyle';

interface DatePickerDialogProps {
  children: ReactNode;
  onDone: () => void;
  onDismiss: () => void;
}

export function DatePickerDialog({
  children,
  onDone,
  onDismiss,
}: DatePickerDialogProps): ReactElement {
  // The iOS calendar is about 320 points wide, which leaves no room for margins on a small phone.
  const dialogStyle = useDialogStyle({ maxWidth: 344, minSideMargin: 0 });

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // Paper stacks portals in mount order, so this dialog is above a sheet that is already open.
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={dialogStyle}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            mode="contained-tonal"
            style={styles.button}
            contentStyle={styles.buttonContent}
            onPress={onDismiss}
          >
            {t('common.cancel')}
          </Button>
          <Button
            mode="contained"
            style={styles.button}
            contentStyle={styles.buttonContent}
            onPress={onDone}
          >
            {t('common.done')}
          </Button>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.lg },
  button: { flexGrow: 1, borderRadius: radii.button },
  buttonContent: { minHeight: sizes.control },
});
