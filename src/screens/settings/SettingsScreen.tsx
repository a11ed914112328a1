// The Settings tab.
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { AppearanceSetting } from '@/components/settings/AppearanceSetting';
import { DataCard } from '@/components/settings/DataCard';
import { NotificationsRow } from '@/components/settings/NotificationsRow';
import { SyncStatusCard } from '@/components/settings/SyncStatusCard';
import { TabScreen } from '@/components/TabScreen';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSessionState } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { t } from '@/i18n';
import type { TabScreenProps } from '@/navigation/routes';
import { spacing } from '@/ui/tokens';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const user = useSessionState((state) => state.user);
  const confirmSignOut = useSignOut();
  const { run } = useAsyncAction();

  return (
    <TabScreen title={t('common.tabs.Settings')}>
      <SectionHeading title={t('settings.account.title')} />
      <Card isList>
        <ListRow
          leading={<Avatar name={user.displayName} swatch="teal" size={48} />}
          title={user.displayName}
          titleVariant="heading"
          subtitle={user.email}
          numberOfLines={2}
          hasChevron
          onPress={() => navigation.navigate('Account')}
        />
      </Card>
      <SyncStatusCard />
      <SectionHeading title={t('settings.dataSection')} />
      <DataCard />
      <SectionHeading title={t('settings.phoneSection')} />
      <Card isList>
        <NotificationsRow />
        <AppearanceSetting />
      </Card>
      <Button
        variant="tonal"
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={() => run(confirmSignOut)}
        style={styles.signOut}
      />
      <AppText variant="caption" color="textSecondary" style={styles.version}>
        {t('common.appName')} {Constants.expoConfig?.version}
      </AppText>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  signOut: { marginTop: spacing.xs },
  version: { textAlign: 'center' },
});
