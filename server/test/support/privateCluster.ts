import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { listen } from '../../src/server.ts';

async function runCommand(file: string, args: string[], options = {}) {
  const { stdout } = await promisify(execFile)(file, args, {
    cwd: tmpdir(),
    ...options,
  });
  return stdout.trim();
}

export async function getPostgresBinary(name: string) {
  return join(await runCommand('pg_config', ['--bindir']), name);
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
async function getProcessOwner() {
  if (process.getuid?.() !== 0) {
    return {};
  }
  return {
    uid: Number(await runCommand('id', ['-u', 'postgres'])),
    gid: Number(await runCommand('id', ['-g', 'postgres'])),
  };
}

async function findFreePort() {
  const probe = createServer();
  const port = await listen(probe, '127.0.0.1', 0);
  probe.close();
  return port;
}

/** Creates and starts a PostgreSQL cluster that a test is free to stop. */
export async function startPrivateCluster() {
  const dataDirectory = join(tmpdir(), `bellslip-cluster-${randomUUID()}`);
  const port = await findFreePort();
  const owner = await getProcessOwner();

  async function runBinary(name: string, args: string[]) {
    await runCommand(
      await getPostgresBinary(name),
      ['--pgdata', dataDirectory, ...args],
      owner,
    );
  }

  const start = () =>
    runBinary('pg_ctl', [
      'start',
      `--log=${join(dataDirectory, 'server.log')}`,
      `--options=-p ${port} -h 127.0.0.1 -k ''`,
    ]);
  const stop = (mode: 'fast' | 'immediate') =>
    runBinary('pg_ctl', ['stop', `--mode=${mode}`]);

  await runBinary('initdb', [
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-sync',
  ]);
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop('immediate');
      await rm(dataDirectory, { recursive: true });
    },
  };
}
