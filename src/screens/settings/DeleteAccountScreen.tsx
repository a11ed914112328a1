// Says what deleting the account removes and keeps. A family's owner is led to the Family tab first.
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconParagraph } from '@/components/IconParagraph';
import { AccountDeletionForm } from '@/components/settings/AccountDeletionForm';
import { ExportRow } from '@/components/settings/ExportRow';
import { StackScreen } from '@/components/StackScreen';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { StackScreenProps } from '@/navigation/routes';

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactElement {
  const userId = useSessionState((state) => state.user.id);
  const family = useSessionState((state) => state.family);

  if (family?.ownerId === userId) {
    return (
      <StackScreen title={t('settings.deletion.title')}>
        <EmptyState
          icon="people"
          swatch="pink"
          title={t('settings.deletion.ownerTitle')}
          message={t('settings.deletion.ownerMessage', { name: family.name })}
          action={{
            label: t('settings.deletion.openFamily'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Family' }),
          }}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('settings.deletion.title')}>
      <OfflineNotice message={t('settings.account.offline')} />
      <Card>
        <IconParagraph
          icon="trash"
          swatch="red"
          title={t('settings.deletion.personalTitle')}
          message={t('settings.deletion.personalMessage')}
        />
        <IconParagraph
          icon="people"
          swatch="teal"
          title={t('settings.deletion.familyTitle')}
          message={
            family
              ? t('settings.deletion.familyMessage', { name: family.name })
              : t('settings.deletion.formerFamilyMessage')
          }
        />
      </Card>
      <Card isList>
        <ExportRow />
      </Card>
      <AccountDeletionForm />
    </StackScreen>
  );
}
