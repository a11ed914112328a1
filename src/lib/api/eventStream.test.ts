import { openEventStream } from './eventStream';

jest.useFakeTimers();

function openTestStream(ok = true) {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const writer = writable.getWriter();
  const listener = { onPullEvent: jest.fn(), onDisconnect: jest.fn() };
  const closeStream = openEventStream(
    { apiUrl: '', token: 'token', fetchStream: async () => ({ ok, body: readable }) },
    listener,
  );
  async function sendText(text: string) {
    await writer.write(new TextEncoder().encode(text));
    await jest.advanceTimersByTimeAsync(0);
  }
  return { ...listener, closeStream, sendText };
}

it('reports a pull event that arrives in two chunks', async () => {
  const stream = openTestStream();

  await stream.sendText('event: pu');
  await stream.sendText('ll\r\ndata: {}\r\n\r\n');

  expect(stream.onPullEvent).toHaveBeenCalledTimes(1);
});

it('stays connected while pings arrive', async () => {
  const stream = openTestStream();

  for (let pingCount = 0; pingCount < 5; pingCount += 1) {
    await jest.advanceTimersByTimeAsync(15_000);
    await stream.sendText(': ping\n\n');
  }

  expect(stream.onDisconnect).not.toHaveBeenCalled();
});

it('disconnects after two missed pings', async () => {
  const stream = openTestStream();

  await jest.advanceTimersByTimeAsync(35_000);

  expect(stream.onDisconnect).toHaveBeenCalledTimes(1);
});

it('disconnects on an error status', async () => {
  const stream = openTestStream(false);

  await jest.advanceTimersByTimeAsync(0);

  expect(stream.onDisconnect).toHaveBeenCalledTimes(1);
});

it('reports no disconnect after it is closed', async () => {
  const stream = openTestStream();

  stream.closeStream();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(stream.onDisconnect).not.toHaveBeenCalled();
});
