import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(
  new URL('../..', import.meta.url),
);
const LOG_POLL_INTERVAL_MS = 25;

/** Runs `node` with `nodeArguments`, and resolves once the process logs its port. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Record<string, string>,
) {
  // A file, because a full pipe would block the server while this process is busy.
  const logDirectory = await mkdtemp(join(tmpdir(), 'bellslip-log-'));
  const logPath = join(logDirectory, 'server.log');
  const logFile = await open(logPath, 'w');
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: {
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
    stdio: ['ignore', logFile.fd, logFile.fd, 'ipc'],
  });
  const exit = once(child, 'exit');
  await logFile.close();

  async function waitForLog(pattern: RegExp) {
    for (;;) {
      const hasExited = child.exitCode !== null || child.signalCode !== null;
      const log = await readFile(logPath, 'utf8');
      const match = pattern.exec(log);
      if (match) {
        return match;
      }
      if (hasExited) {
        await stop();
        throw new Error(`The server exited before logging ${pattern}:\n${log}`);
      }
      await setTimeout(LOG_POLL_INTERVAL_MS);
    }
  }

  /** Resolves with the exit code, which is null if the signal killed the process. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exit;
    await rm(logDirectory, { recursive: true, force: true });
    return child.exitCode;
  }

  const [, port = ''] = await waitForLog(
    /"port":(\d+),"msg":"server listening"/,
  );
  return { url: `http://127.0.0.1:${port}`, port, child, waitForLog, stop };
}
