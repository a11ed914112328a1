// Shown when storage cannot be read at launch.
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useDevice } from '@/hooks/useDevice';
import { t } from '@/i18n';
import { loadDevice } from '@/store/device';

export function LoadFailureScreen(): ReactElement {
  const device = useDevice();

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="alert-circle-outline"
          swatch="amber"
          title={t('sync.loadFailure.title')}
          message={t('sync.loadFailure.message')}
          action={{ label: t('common.tryAgain'), onPress: () => loadDevice(device) }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
