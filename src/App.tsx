// The root component. The splash screen stays up until the fonts and stored state are loaded.
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { UiProvider } from '@/components/UiProvider';
import { useAppColorScheme } from '@/hooks/useAppColorScheme';
import { DeviceContext } from '@/hooks/useDevice';
import { useNotificationReconciliation } from '@/hooks/useNotificationReconciliation';
import { SessionContext } from '@/hooks/useSession';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';
import { RootNavigator } from '@/navigation/RootNavigator';
import { LoadFailureScreen } from '@/screens/LoadFailureScreen';
import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';
import type { Device } from '@/store/device';
import { fontSources } from '@/ui/fonts';

interface AppProps {
  device: Device;
  services: Services;
}

export function App({ device, services }: AppProps): ReactElement | null {
  const { loadStatus, session, appearance } = useStore(device.store);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const colorScheme = useAppColorScheme(appearance);
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useSyncTriggers(device, services.networkMonitor);
  useNotificationReconciliation(device, services.notifier);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  return (
    <ServicesContext value={services}>
      <DeviceContext value={device}>
        {/* The key discards one user's screens, sheets and dialogs before the next state shows. */}
        <SessionContext key={session?.token} value={session}>
          <UiProvider colorScheme={colorScheme}>
            {loadStatus === 'failed' ? <LoadFailureScreen /> : <RootNavigator />}
          </UiProvider>
        </SessionContext>
      </DeviceContext>
    </ServicesContext>
  );
}
