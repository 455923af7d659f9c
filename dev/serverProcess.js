import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DEV_ENVIRONMENT } from './environment.js';

/** Resolves to the match of `pattern` in the next line of `stdout` that has one. */
async function waitForMatch(stdout, pattern) {
  const lines = createInterface({ input: stdout });
  try {
    for await (const line of lines) {
      if (pattern.test(line)) return line.match(pattern);
    }
    throw new Error(`the server exited before it logged ${pattern}`);
  } finally {
    lines.close();
    stdout.resume();
  }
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
  const waitForLog = (pattern) => waitForMatch(child.stdout, pattern);
  const [, url] = await waitForLog(/listening at (http:[^"]+)/);

  return {
    url,
    waitForLog,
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
