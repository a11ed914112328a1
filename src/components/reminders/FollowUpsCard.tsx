// The Dashboard's gradient card, which opens the Follow-ups screen.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { useFollowUps } from '@/hooks/useFollowUps';
import { useNow } from '@/hooks/useNow';
import type { StackNavigation } from '@/navigation/routes';
import { useAppTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { describeFollowUps } from './describeFollowUps';

/** Renders nothing while nothing is planned. */
export function FollowUpsCard(): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const { colors } = useAppTheme();
  const description = describeFollowUps(useFollowUps(), useNow());
  if (!description) {
    return null;
  }

  return (
    <GradientCard onPress={() => navigation.navigate('FollowUps')} contentStyle={styles.card}>
      <Icon name="alarm" size={26} color={colors.gradientAccent} />
      <View style={styles.texts}>
        <AppText variant="cardTitle" color="onGradient">
          {description.title}
        </AppText>
        <AppText variant="caption" color="onGradient">
          {description.detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" color={colors.onGradient} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
