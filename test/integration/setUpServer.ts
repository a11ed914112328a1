import { startServer, stopServer, type TestServer } from '@test/startServer';

/** Runs a server on a new database for this test file. The result is filled in before its tests. */
export function setUpServer(): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startServer());
  });
  afterAll(() => stopServer(server));
  return server;
}
