// The dialog with Cancel and Done around a date or time control that has no dialog of its own.
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Button, Dialog, Portal } from 'react-native-paper';

import { t } from '@/i18n';
import { radii, sizes, spacing } from '@/ui/tokens';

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
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // Paper stacks portals in mount order, so this dialog is above a sheet that is already open.
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <Button contentStyle={styles.button} onPress={onDismiss}>
            {t('common.cancel')}
          </Button>
          <Button contentStyle={styles.button} onPress={onDone}>
            {t('common.done')}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // The iOS calendar is about 320 points wide, which leaves no room for margins on a small phone.
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 344,
    maxHeight: '100%',
    marginHorizontal: 0,
    borderRadius: radii.overlay,
  },
  content: { alignItems: 'center' },
  actions: { flexWrap: 'wrap', paddingTop: spacing.sm, paddingBottom: spacing.md },
  button: { minHeight: sizes.touchTarget },
});
