// A person's initial on a tinted circle. Decorative: the name is always shown beside it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SWATCH_NAMES, type SwatchName } from '@/ui/swatches';
import { useSwatch } from '@/ui/theme';
import { radii } from '@/ui/tokens';

import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  /** Defaults to a swatch derived from `name`. */
  swatch?: SwatchName;
  size?: number;
}

export function Avatar({ name, swatch, size = 40 }: AvatarProps): ReactElement {
  const characters = [...name.trim().normalize()];
  const hash = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { color, tint } = useSwatch(swatch ?? SWATCH_NAMES[hash % SWATCH_NAMES.length]);

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <AppText
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ color, fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {characters[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
