// A person's initial on a tinted circle. Decorative: the name is always shown beside it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SwatchName } from '@/ui/swatches';
import { useSwatch } from '@/ui/theme';
import { radii } from '@/ui/tokens';

import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  swatch?: SwatchName;
  size?: number;
}

/** Returns the first letter, or the first character of a name without letters. */
function getInitial(name: string): string | undefined {
  const [initial] = name.normalize().match(/\p{L}/u) ?? [...name];
  return initial?.toUpperCase();
}

export function Avatar({ name, swatch, size = 40 }: AvatarProps): ReactElement {
  const { color, tint } = useSwatch(swatch);

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <AppText
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ color, fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {getInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
