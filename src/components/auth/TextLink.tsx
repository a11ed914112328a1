// A secondary action as a line of text, optionally after a question: "New here? Create an account".
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { sizes } from '@/ui/tokens';

interface TextLinkProps extends Pick<TouchableProps, 'style' | 'disabled'> {
  prompt?: string;
  label: string;
  onPress: () => void;
}

export function TextLink({ prompt, label, onPress, style, disabled }: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} style={[styles.link, style]}>
      <AppText variant="bodySmall" color="textSecondary" style={styles.text}>
        {prompt && `${prompt} `}
        <AppText variant="control" color="primary">
          {label}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', minHeight: sizes.touchTarget, justifyContent: 'center' },
  text: { textAlign: 'center' },
});
