// Fills the space of missing content with what happened and what to do next.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SwatchName } from '@/ui/swatches';
import { spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  swatch?: SwatchName;
  title: string;
  message: string;
  action?: Omit<ButtonProps, 'style'>;
}

export function EmptyState({
  icon,
  swatch,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} swatch={swatch} size={72} />
      <AppText role="heading" variant="subtitle" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
