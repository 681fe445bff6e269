import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { after, before } from 'node:test';

import axios from 'axios';

import { waitUntil } from './waitUntil';

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 120_000;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function startServer(): Promise<{ url: string; stop(): Promise<void> }> {
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const child = spawn('node', ['scripts/run-python.mjs', '-m', 'dev', '--temporary-database'], {
    env: { ...process.env, HOST, PORT: String(port), RATE_LIMITS_ENABLED: 'false' },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput = (errorOutput + chunk).slice(-4_000)));
  const exit = once(child, 'close');

  await waitUntil(() => child.exitCode !== null || axios.get(`${url}/health`), START_TIMEOUT_MS);
  if (child.exitCode !== null) throw new Error(`the server exited on start:\n${errorOutput}`);
  return {
    url,
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}

/** Runs the real server on a temporary database for the enclosing suite. Returns its URL's getter. */
export function setUpServer(): () => string {
  let server: Awaited<ReturnType<typeof startServer>>;
  before(async () => void (server = await startServer()));
  after(() => server?.stop());
  return () => server.url;
}
