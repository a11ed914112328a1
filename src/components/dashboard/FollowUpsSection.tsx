// Places the follow-ups card above the visits. Search and filter results take its space.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FollowUpsCard } from '@/components/reminders/FollowUpsCard';
import { useSessionState } from '@/hooks/useSession';
import { isFilterActive } from '@/models/filter';
import { spacing } from '@/ui/tokens';

export function FollowUpsSection({ gutter }: { gutter: number }): ReactElement | null {
  const isFiltered = useSessionState((state) => isFilterActive(state.filter));
  if (isFiltered) {
    return null;
  }

  // The empty View turns the gap into a top margin that applies only when the card renders.
  return (
    <View style={[styles.section, { paddingHorizontal: gutter }]}>
      <View />
      <FollowUpsCard />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
