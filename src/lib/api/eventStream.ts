// Reads the server-sent stream that tells a device when to pull.
import { createParser } from 'eventsource-parser';

// The server pings every 15 seconds, so this is two missed pings.
const IDLE_TIMEOUT_MS = 35_000;

/** A fetch whose response body can be read as it arrives. */
export type StreamingFetch = (
  url: string,
  options: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ ok: boolean; body: ReadableStream<Uint8Array> | null }>;

interface EventStreamOptions {
  apiUrl: string;
  token: string;
  fetchStream: StreamingFetch;
}

export interface EventStreamListener {
  onPullEvent(): void;
  /** Called once if the stream fails, ends or goes silent; not called after it is closed. */
  onDisconnect(): void;
}

/** Opens the stream, and returns the function that closes it. */
export function openEventStream(
  { apiUrl, token, fetchStream }: EventStreamOptions,
  listener: EventStreamListener,
): () => void {
  const controller = new AbortController();
  const parser = createParser({
    onEvent: ({ event }) => event === 'pull' && listener.onPullEvent(),
  });
  let idleTimer = setTimeout(reportDisconnect, IDLE_TIMEOUT_MS);

  function closeStream(): void {
    clearTimeout(idleTimer);
    controller.abort();
  }

  function reportDisconnect(): void {
    if (!controller.signal.aborted) {
      closeStream();
      listener.onDisconnect();
    }
  }

  async function readEvents(): Promise<void> {
    const response = await fetchStream(`${apiUrl}/sync/events`, {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
      signal: controller.signal,
    });
    if (!response.ok || !response.body) {
      return;
    }
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    let chunk = await reader.read();
    while (!chunk.done && !controller.signal.aborted) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(reportDisconnect, IDLE_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
      chunk = await reader.read();
    }
  }

  readEvents().then(reportDisconnect, reportDisconnect);
  return closeStream;
}
