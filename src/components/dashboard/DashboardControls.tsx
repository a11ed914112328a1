// The notices, search and filters above the visits.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftNotices } from '@/components/journal/DraftNotices';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { VisitFilterBar } from '@/components/visits/VisitFilterBar';
import { spacing } from '@/ui/tokens';

export function DashboardControls(): ReactElement {
  return (
    <View style={styles.controls}>
      <View style={styles.notices}>
        <SyncBanner />
        <DraftNotices />
        {/* Turns the gap into a bottom margin that applies only when a notice renders. */}
        <View />
      </View>
      <VisitFilterBar />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: spacing.xs },
  notices: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
