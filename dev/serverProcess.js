import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DEV_ENVIRONMENT } from './environment.js';

async function readListeningUrl(stdout) {
  for await (const line of createInterface({ input: stdout })) {
    const url = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('the server exited before it logged its address');
}

/**
 * Starts the server as a child process on a free loopback port, with its default log level.
 * `killProcess` sends SIGKILL.
 */
export async function startServerProcess({
  databaseUrl,
  environment,
  entryUrl = import.meta.resolve('@leeward/server/index'),
}) {
  const overrides = { DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'info' };
  const child = spawn(process.execPath, [fileURLToPath(entryUrl)], {
    env: { ...DEV_ENVIRONMENT, ...overrides, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await readListeningUrl(child.stdout);
  child.stdout.resume();

  return {
    url,
    async measureResidentMb() {
      const { stdout } = await promisify(execFile)('ps', ['-o', 'rss=', '-p', String(child.pid)]);
      return Number(stdout) / 1024;
    },
    async killProcess() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
