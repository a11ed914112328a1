// Wrapping rows of chips or pills.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export function ChipGroup({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.group, style]} {...viewProps} />;
}

export function PillGroup({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.group, styles.pills, style]} {...viewProps} />;
}

const GAP = 6;

const styles = StyleSheet.create({
  // A chip's touch target already spaces the rows.
  group: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
  },
  pills: { rowGap: GAP },
});
