import type { EventStreamListener } from '@/lib/api/eventStream';

import { SyncScheduler } from './SyncScheduler';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

function createScheduler() {
  const runSync = jest.fn(async () => {});
  const streams: EventStreamListener[] = [];
  const scheduler = new SyncScheduler({
    runSync,
    openStream: (listener) => {
      streams.push(listener);
      return () => {};
    },
  });
  return { scheduler, runSync, streams };
}

it('runs once more for any number of requests made during a run', async () => {
  const { scheduler, runSync } = createScheduler();
  runSync.mockImplementationOnce(async () => {
    scheduler.requestSync();
    scheduler.requestSync();
  });

  await scheduler.syncNow();
  await scheduler.waitUntilIdle();

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('rejects syncNow with the error of its run', async () => {
  const { scheduler, runSync } = createScheduler();
  runSync.mockRejectedValue(new Error('offline'));

  await expect(scheduler.syncNow()).rejects.toThrow('offline');
});

it('syncs on a pull event', async () => {
  const { scheduler, runSync, streams } = createScheduler();
  scheduler.startListening();
  await scheduler.waitUntilIdle();

  streams[0]?.onPullEvent();
  await scheduler.waitUntilIdle();

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('polls every 15 seconds while the stream is down', async () => {
  const { scheduler, runSync } = createScheduler();

  scheduler.startListening();
  await jest.advanceTimersByTimeAsync(45_000);

  expect(runSync).toHaveBeenCalledTimes(4);
});

it('does not poll while the stream is connected', async () => {
  const { scheduler, runSync, streams } = createScheduler();

  scheduler.startListening();
  streams[0]?.onPullEvent();
  await jest.advanceTimersByTimeAsync(45_000);

  expect(runSync).toHaveBeenCalledTimes(1);
});

it('polls again once a connected stream drops', async () => {
  const { scheduler, runSync, streams } = createScheduler();
  scheduler.startListening();
  streams[0]?.onPullEvent();
  await scheduler.waitUntilIdle();
  runSync.mockClear();

  streams[0]?.onDisconnect();
  await jest.advanceTimersByTimeAsync(45_000);

  expect(runSync).toHaveBeenCalledTimes(4);
});

it('doubles the delay after each failure, up to 30 seconds', async () => {
  const { scheduler, runSync } = createScheduler();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const startTime = Date.now();
  const runSeconds: number[] = [];
  runSync.mockImplementation(async () => {
    runSeconds.push((Date.now() - startTime) / 1000);
    throw new Error('offline');
  });

  scheduler.startListening();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(runSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('shortens a retry delay by up to half, at random', async () => {
  const { scheduler, runSync } = createScheduler();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  runSync.mockRejectedValue(new Error('offline'));

  scheduler.startListening();
  await jest.advanceTimersByTimeAsync(500);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('opens a new stream after a disconnect', async () => {
  const { scheduler, streams } = createScheduler();
  scheduler.startListening();

  streams[0]?.onDisconnect();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(streams).toHaveLength(2);
});

it('stops polling once it stops listening', async () => {
  const { scheduler, runSync } = createScheduler();
  scheduler.startListening();

  scheduler.stopListening();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runSync).toHaveBeenCalledTimes(1);
});
