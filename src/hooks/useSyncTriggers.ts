// Syncs at launch, on foreground and on reconnect, and closes the stream in the background.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { NetworkMonitor } from '@/services/NetworkMonitor';
import { revokeQueuedTokens } from '@/store/authActions';
import type { Device } from '@/store/device';
import { markOffline } from '@/store/session';

export function useSyncTriggers(device: Device, networkMonitor: NetworkMonitor): void {
  const session = useStore(device.store, (state) => state.session);

  useEffect(() => {
    function connectToServer(): void {
      session?.sync.startListening();
      void revokeQueuedTokens(device);
    }

    connectToServer();

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        connectToServer();
      } else if (appState === 'background') {
        session?.sync.stopListening();
      }
    });

    let wasOnline = true;
    const unsubscribeFromNetwork = networkMonitor.subscribe((isOnline) => {
      if (isOnline && !wasOnline && AppState.currentState !== 'background') {
        connectToServer();
      } else if (!isOnline && session) {
        markOffline(session);
      }
      wasOnline = isOnline;
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      session?.sync.stopListening();
    };
  }, [device, networkMonitor, session]);
}
