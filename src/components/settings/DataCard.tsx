// The Settings rows about the user's data: refused changes, deleted visits, export and privacy.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { StackNavigation } from '@/navigation/routes';

import { ExportRow } from './ExportRow';
import { SettingsRow } from './SettingsRow';

export function DataCard(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const rejectionCount = useSessionState((state) => state.rejections.length);
  const hasRejections = rejectionCount > 0;

  return (
    <Card isList>
      <SettingsRow
        icon="alert-circle"
        swatch={hasRejections ? 'red' : 'slate'}
        title={t('sync.rejections.title')}
        value={hasRejections ? undefined : t('sync.rejections.none')}
        badge={hasRejections && <Pill swatch="red" label={String(rejectionCount)} />}
        onPress={() => navigation.navigate('Rejections')}
      />
      <SettingsRow
        icon="trash"
        swatch="orange"
        title={t('settings.recentlyDeleted.title')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
      <ExportRow />
      <SettingsRow
        icon="shield-checkmark"
        swatch="green"
        title={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Card>
  );
}
