// The family's name beside the Dashboard's title. It opens the Family tab.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/ui/tokens';

interface FamilyPillProps {
  name: string;
  onPress: () => void;
}

export function FamilyPill({ name, onPress }: FamilyPillProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Pill label={name} icon="people" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
