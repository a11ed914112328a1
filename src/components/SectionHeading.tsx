// The small heading above a card or a group of rows.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/ui/tokens';

import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
});
