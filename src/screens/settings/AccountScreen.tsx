// The user's name and email, and the ways to change or delete the account.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { StackScreenProps } from '@/navigation/routes';
import { spacing } from '@/ui/tokens';

export function AccountScreen({ navigation }: StackScreenProps<'Account'>): ReactElement {
  const user = useSessionState((state) => state.user);

  return (
    <StackScreen title={t('settings.account.title')}>
      <OfflineNotice message={t('settings.account.offline')} />
      <Card style={styles.profile}>
        <Avatar name={user.displayName} swatch="teal" size={72} />
        <View style={styles.texts}>
          <AppText variant="subtitle" style={styles.text}>
            {user.displayName}
          </AppText>
          <AppText selectable color="textSecondary" style={styles.text}>
            {user.email}
          </AppText>
        </View>
      </Card>
      <Card isList>
        <ListRow
          icon="person-outline"
          title={t('settings.account.changeName')}
          hasChevron
          onPress={() => navigation.navigate('ChangeName')}
        />
        <ListRow
          icon="key-outline"
          title={t('settings.account.changePassword')}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Card>
      <Card isList>
        <ListRow
          icon="trash-outline"
          title={t('settings.deletion.title')}
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', paddingVertical: spacing.xl },
  texts: { alignSelf: 'stretch' },
  text: { textAlign: 'center' },
});
