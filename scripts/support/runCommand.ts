import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { ROOT_DIRECTORY } from './paths';

/** Runs `command` with `options.env` added to the environment. Rejects unless it exits with 0. */
export async function runCommand(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(
      `"${[command, ...args].join(' ')}" exited with ${exitCode ?? signal}`,
    );
  }
}
