import type { SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { SERVER_DIRECTORY } from './paths';
import { runCommand } from './runCommand';

/** Runs a script of server/package.json. */
export async function runServerScript(
  scriptName: string,
  { args = [], ...options }: SpawnOptions & { args?: string[] } = {},
): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error(
      'server/node_modules is missing. Run "npm ci --prefix server".',
    );
  }
  await runCommand('npm', ['run', '--silent', scriptName, '--', ...args], {
    ...options,
    cwd: SERVER_DIRECTORY,
  });
}
