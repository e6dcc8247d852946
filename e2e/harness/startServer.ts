import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../../scripts/support/paths';
import { runServerScript } from '../../scripts/support/server';
import type { Cleanup } from './cleanup';

/** Migrates the database, and starts the real server from its source. */
export async function startServer(
  databaseUrl: string,
  apiUrl: string,
  cleanup: Cleanup,
  logFileName = 'e2e-server.log',
): Promise<void> {
  const logPath = path.join(ROOT_DIRECTORY, '.cache', logFileName);
  const { hostname, port } = new URL(apiUrl);
  const env = { DATABASE_URL: databaseUrl, HOST: hostname, PORT: port };
  await mkdir(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'w');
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
      `The server exited with ${server.exitCode}; see ${logPath}`,
    );
  }
}
