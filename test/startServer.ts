// Starts the real server on PostgreSQL, for integration tests, browser tests and benchmarks.
import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const BACKEND_DIRECTORY = path.resolve(__dirname, '../backend');
export const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv/bin/python');

export interface TestServer {
  url: string;
  databaseUrl: string;
  serverProcess: ChildProcess;
}

/** Creates a database that `stopServer` drops, unless `databaseUrl` names an existing one. */
export async function startServer(databaseUrl?: string): Promise<TestServer> {
  const options = databaseUrl ? ['--database-url', databaseUrl] : [];
  const serverProcess = spawn(PYTHON_PATH, ['-m', 'dev.test_server', ...options], {
    cwd: BACKEND_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const firstLine = await new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout).once('line', resolve);
    serverProcess.once('error', reject);
    serverProcess.once('exit', (code) => reject(new Error(`The server exited with code ${code}.`)));
  });
  return { ...JSON.parse(firstLine), serverProcess };
}

export async function stopServer({ serverProcess }: TestServer): Promise<void> {
  serverProcess.kill();
  await once(serverProcess, 'exit');
}

/**
 * A header that gives the request a client address of its own, from the documentation range, so
 * that tests do not share one sign-up limit.
 */
export function createClientAddressHeader(): Record<string, string> {
  const groups = [randomBytes(2).toString('hex'), randomBytes(2).toString('hex')];
  return { 'X-Forwarded-For': `2001:db8:${groups.join(':')}::1` };
}
