// Takes over Android's back button and gesture while the component is mounted.
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useAndroidBack(onBack: () => void): void {
  // The newest listener runs first, so subscribing again would take priority over later overlays.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
