import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../../scripts/support/paths';
import { runServerScript } from '../../scripts/support/server';
import type { Cleanup } from './cleanup';

const LOG_PATH = path.join(ROOT_DIRECTORY, '.cache/e2e-server.log');

/** Migrates the database, and starts the real server from its source. */
export async function startServer(
  databaseUrl: string,
  apiUrl: string,
  cleanup: Cleanup,
): Promise<void> {
  const { hostname, port } = new URL(apiUrl);
  const env = { DATABASE_URL: databaseUrl, HOST: hostname, PORT: port };
  await mkdir(path.dirname(LOG_PATH), { recursive: true });
  const logFile = openSync(LOG_PATH, 'w');
  await runServerScript('migrate:dev', {
    env,
    stdio: ['ignore', logFile, 'inherit'],
  });

  const server = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', logFile, 'inherit'],
  });
  const exit = once(server, 'exit');
  cleanup.add(() => {
    server.kill();
    return exit;
  });

  const isSettled = async () =>
    server.exitCode !== null ||
    fetch(`${apiUrl}/health`).then(
      response => response.ok,
      () => false,
    );
  await expect
    .poll(isSettled, { intervals: [100], timeout: 180_000 })
    .toBe(true);
  if (server.exitCode !== null) {
    throw new Error(
      `The server exited with ${server.exitCode}; see ${LOG_PATH}`,
    );
  }
}
