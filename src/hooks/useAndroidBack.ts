// Takes over Android's back button and gesture while mounted, unless its screen is blurred.
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenBlurred } from './useIsScreenBlurred';

export function useAndroidBack(onBack: () => void): void {
  // The newest listener runs first, so subscribing again would take priority over later overlays.
  const handleBack = useEffectEvent(onBack);
  const isScreenBlurred = useIsScreenBlurred();

  useEffect(() => {
    if (Platform.OS !== 'android' || isScreenBlurred) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isScreenBlurred]);
}
