// Decides when to sync: on request, on a stream event, by polling, and after a failure.
import type { EventStreamListener } from '@/lib/api/eventStream';

const POLL_INTERVAL_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads the devices' retries after a server restart. */
function getRetryDelay(failureCount: number): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

interface SyncSchedulerOptions {
  runSync(): Promise<void>;
  /** Opens the event stream, and returns the function that closes it. */
  openStream(listener: EventStreamListener): () => void;
}

export class SyncScheduler {
  private isListening = false;
  private isStreamConnected = false;
  private closeStream?: () => void;
  private streamFailureCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  /** The latest run, started or queued. It never rejects. */
  private lastRun: Promise<void> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;
  private syncFailureCount = 0;
  private syncTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SyncSchedulerOptions) {}

  /**
   * Settles with the result of a run that starts after this call. Runs never overlap, and all calls
   * made during one share the next.
   */
  syncNow(): Promise<void> {
    if (!this.queuedRun) {
      this.queuedRun = this.lastRun.then(() => this.executeRun());
      this.lastRun = this.queuedRun.catch(() => undefined);
    }
    return this.queuedRun;
  }

  /** Like `syncNow`, for callers that need no result. A failed run is retried while listening. */
  requestSync(): void {
    void this.syncNow();
  }

  waitUntilIdle(): Promise<void> {
    return this.lastRun;
  }

  /** Syncs, opens a new stream and enables the timers. For launch, foreground and reconnect. */
  startListening(): void {
    this.stopListening();
    this.isListening = true;
    this.streamFailureCount = 0;
    this.syncFailureCount = 0;
    this.connectStream();
    this.requestSync();
  }

  stopListening(): void {
    this.isListening = false;
    this.isStreamConnected = false;
    this.closeStream?.();
    clearTimeout(this.reconnectTimer);
    clearTimeout(this.syncTimer);
  }

  private async executeRun(): Promise<void> {
    this.queuedRun = null;
    try {
      await this.options.runSync();
      this.syncFailureCount = 0;
    } catch (error) {
      this.syncFailureCount += 1;
      throw error;
    } finally {
      this.scheduleNextRun();
    }
  }

  private scheduleNextRun(): void {
    clearTimeout(this.syncTimer);
    const hasFailed = this.syncFailureCount > 0;
    if (this.isListening && (hasFailed || !this.isStreamConnected)) {
      const delay = hasFailed ? getRetryDelay(this.syncFailureCount) : POLL_INTERVAL_MS;
      this.syncTimer = setTimeout(() => this.requestSync(), delay);
    }
  }

  private connectStream(): void {
    this.closeStream = this.options.openStream({
      // The server sends a pull event on connecting, so the first one confirms the stream.
      onPullEvent: () => {
        this.isStreamConnected = true;
        this.streamFailureCount = 0;
        this.requestSync();
      },
      onDisconnect: () => {
        if (this.isStreamConnected) {
          this.isStreamConnected = false;
          this.requestSync();
        }
        this.streamFailureCount += 1;
        const delay = getRetryDelay(this.streamFailureCount);
        this.reconnectTimer = setTimeout(() => this.connectStream(), delay);
      },
    });
  }
}
