// The font files to load with `useFonts` before the first render, keyed by font family.
import type { FontSource } from 'expo-font';

import { fontFamilies } from './typography';

export const fontSources: Record<string, FontSource> = {
  [fontFamilies.regular]: require('../../assets/fonts/Rubik-Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/Rubik-Medium.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Rubik-Bold.ttf'),
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};
