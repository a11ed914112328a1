// An icon on a tinted, rounded square.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SwatchName } from '@/ui/swatches';
import { useSwatch } from '@/ui/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  swatch?: SwatchName;
  size?: number;
}

export function IconTile({ icon, swatch = 'teal', size = 40 }: IconTileProps): ReactElement {
  const { color, tint } = useSwatch(swatch);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
