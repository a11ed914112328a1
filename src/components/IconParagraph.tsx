// A titled paragraph beside a coloured tile.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SwatchName } from '@/ui/swatches';
import { spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface IconParagraphProps {
  icon: IconName;
  swatch: SwatchName;
  title: string;
  message: string;
}

export function IconParagraph({ icon, swatch, title, message }: IconParagraphProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} swatch={swatch} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
