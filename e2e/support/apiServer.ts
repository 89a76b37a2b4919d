import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { test as base, expect } from './test';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PORT_OFFSET = 1000;
const STARTUP_TIMEOUT_MS = 120_000;

/** `apiUrl` starts the real server on a throwaway PostgreSQL database, once for each worker that uses it. */
export const test = base.extend<object, { apiUrl: string }>({
  apiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture, { project, parallelIndex }) => {
      const port = Number(new URL(project.use.baseURL ?? '').port) + PORT_OFFSET + parallelIndex;
      const apiUrl = `http://127.0.0.1:${port}`;
      const server = spawn('poetry', ['run', 'python', '-m', 'dev', '--temporary-database'], {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, PORT: String(port) },
      });
      const exit = once(server, 'exit');
      let errorOutput = '';
      server.stderr.on('data', (chunk) => (errorOutput += chunk));
      try {
        // The server prints its address once it owns the port, or exits with the reason on stderr.
        await Promise.race([once(server.stdout, 'data'), exit]);
        expect(server.exitCode, `server exited: ${errorOutput}`).toBeNull();
        await fetch(`${apiUrl}/health`);
        await provideFixture(apiUrl);
      } finally {
        server.kill('SIGTERM');
        await exit;
      }
    },
    { scope: 'worker', timeout: STARTUP_TIMEOUT_MS },
  ],
});
