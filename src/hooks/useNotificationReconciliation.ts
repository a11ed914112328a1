// Keeps the system's notification schedule equal to the reminders while the app runs.
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Notifier } from '@/services/Notifier';
import type { Device } from '@/store/device';
import { watchReminders } from '@/store/watchReminders';

export function useNotificationReconciliation(device: Device, notifier: Notifier): void {
  useEffect(() => {
    const watcher = watchReminders(device, notifier);
    // The user may have changed a permission in the system's settings.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void watcher.updateSchedule();
      }
    });

    return () => {
      appStateSubscription.remove();
      watcher.stopWatching();
    };
  }, [device, notifier]);
}
