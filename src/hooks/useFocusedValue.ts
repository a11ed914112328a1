// Holds a value still while its screen is in the background, so that the screen derives nothing.
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` while the screen is focused, and otherwise the last one that it had then. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) {
    setFocusedValue(value);
  }
  return focusedValue;
}
