// A NetworkMonitor whose state the test sets.
import type { NetworkMonitor } from '@/services/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => {
      this.listeners.delete(listener);
    };
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
