// The base of every control: a Pressable with the app's pressed and disabled appearance.
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: ViewProps['style'];
  children?: ViewProps['children'];
}

export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
