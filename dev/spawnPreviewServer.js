import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Starts dev/previewServer.js in a child process, on a temporary database. Port 0 takes a free port.
 * Resolves to `{ baseUrl, stopServer }`.
 */
export async function spawnPreviewServer(port = 0) {
  const server = spawn(process.execPath, ['dev/previewServer.js'], {
    env: { ...process.env, PREVIEW_PORT: port },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // The server prints its address once it listens.
  const [output] = await once(server.stdout, 'data');

  return {
    baseUrl: String(output).match(/http\S+/)[0],
    async stopServer() {
      server.kill();
      await once(server, 'exit');
    },
  };
}
