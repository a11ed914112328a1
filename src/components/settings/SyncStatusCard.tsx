// The connection, the time of the last sync and the pending count, with "Sync now".
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GradientCard } from '@/components/GradientCard';
import { Icon, type IconName } from '@/components/Icon';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { useSession, useSessionState } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import type { SyncStatus } from '@/store/session';
import { useAppTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

const STATUS_ICONS: Record<SyncStatus, IconName> = {
  online: 'cloud-done',
  offline: 'cloud-offline',
  serverError: 'warning',
  storageError: 'alert-circle',
};

export function SyncStatusCard(): ReactElement {
  const { colors } = useAppTheme();
  const session = useSession();
  const syncStatus = useSessionState((state) => state.syncStatus);
  const pendingCount = useSessionState((state) => state.pendingCount);
  const lastSyncedAt = useSessionState((state) => state.lastSyncedAt);
  const now = useNow();
  const showSnackbar = useSnackbar();
  const { run, isPending } = useAsyncAction();

  async function syncNow(): Promise<void> {
    await session.sync.syncNow();
    showSnackbar(t('sync.completed'));
  }

  return (
    <GradientCard contentStyle={styles.card}>
      <View style={styles.status}>
        <Icon name={STATUS_ICONS[syncStatus]} size={34} color={colors.gradientAccent} />
        <View style={styles.texts}>
          <View style={styles.headline}>
            <AppText variant="heading" color="onGradient">
              {t(`sync.status.${syncStatus}`)}
            </AppText>
            <AppText variant="label" color="onGradient">
              {pendingCount > 0
                ? t('sync.pending', { count: pendingCount })
                : t('sync.nothingPending')}
            </AppText>
          </View>
          <AppText variant="caption" color="onGradient">
            {lastSyncedAt === null
              ? t('sync.neverSynced')
              : t('sync.lastSynced', { dateTime: formatDateTime(lastSyncedAt, now) })}
          </AppText>
        </View>
      </View>
      <Button
        variant="onGradient"
        icon="sync"
        label={t('sync.syncNow')}
        isLoading={isPending}
        onPress={() => run(syncNow)}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
