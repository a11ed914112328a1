import { Dimensions } from 'react-native';

/** Call before rendering. The size lasts until the next call or the end of the test file. */
export function setWindowSize({ width = 390, height = 844, fontScale = 1 } = {}) {
  const size = { width, height, fontScale, scale: 2 };
  Dimensions.set({ window: size, screen: size });
}
