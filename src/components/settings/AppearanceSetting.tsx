// Chooses between the system's colour scheme and a fixed light or dark one.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevice, useDeviceState } from '@/hooks/useDevice';
import { t } from '@/i18n';
import { type Appearance, setAppearance } from '@/store/device';
import { spacing } from '@/ui/tokens';

import { SettingsRow } from './SettingsRow';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceSetting(): ReactElement {
  const device = useDevice();
  const appearance = useDeviceState((state) => state.appearance);
  const { run } = useAsyncAction();

  return (
    <View style={styles.container}>
      <SettingsRow icon="contrast" swatch="indigo" title={t('settings.appearance.title')} />
      <SegmentedControl
        label={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={appearance}
        onChange={(value) => run(() => setAppearance(device, value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
});
