// The device's connectivity.

export interface NetworkMonitor {
  /**
   * Reports the current state as soon as it is known, then every update. The same value may be
   * reported twice in a row. Returns the unsubscribe function.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
