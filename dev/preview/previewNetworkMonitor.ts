// A NetworkMonitor on the browser's online state.
import type { NetworkMonitor } from '@/services/NetworkMonitor';

export const previewNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
