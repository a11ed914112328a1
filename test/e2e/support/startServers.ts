// Playwright's global setup: starts the real server and serves a build of the browser preview.
// Set PREVIEW_URL to skip the build and use a preview that is already running.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, rmSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { startServer, stopServer } from '../../startServer';

async function servePreview(): Promise<Server> {
  // By default Metro leaves a core idle.
  const options = ['--platform', 'web', '--max-workers', String(availableParallelism())];
  execFileSync('npx', ['expo', 'export', ...options], { cwd: 'dev/preview', stdio: 'pipe' });
  const previewServer = createServer(sirv('dev/preview/dist')).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;
  return previewServer;
}

export default async function startServers() {
  const previewServer = process.env.PREVIEW_URL ? null : await servePreview();
  const apiServer = await startServer();
  process.env.API_URL = apiServer.url;

  // The server prints each mail as a line of JSON. Tests in other processes read this file.
  const mailLogPath = path.join(tmpdir(), `porchlight-mail-${process.pid}.jsonl`);
  apiServer.serverProcess.stdout?.pipe(createWriteStream(mailLogPath));
  process.env.MAIL_LOG_PATH = mailLogPath;

  return async () => {
    previewServer?.close();
    await stopServer(apiServer);
    rmSync(mailLogPath);
  };
}
