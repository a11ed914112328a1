// A round marker with the number of visits in a cluster.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAppTheme } from '@/ui/theme';
import { radii, sizes } from '@/ui/tokens';

export function ClusterBadge({ visitCount }: { visitCount: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.surface }]}>
      <AppText variant="label" color="onPrimary" allowFontScaling={false}>
        {visitCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
  },
});
