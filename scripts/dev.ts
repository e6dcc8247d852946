import concurrently from 'concurrently';
import { demoLogins } from '../dev/demo/logins';
import { PREVIEW_BASE_PATH } from '../dev/preview/basePath';
import { createDatabaseIfMissing } from './support/database';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './support/paths';
import { runCommand } from './support/runCommand';
import { runScript } from './support/runScript';
import { runServerScript } from './support/server';
import { settings } from './support/settings';

const serverEnv = {
  DATABASE_URL: settings.databaseUrl,
  HOST: settings.serverHost,
  PORT: String(settings.serverPort),
};

async function prepareDatabase(): Promise<void> {
  await createDatabaseIfMissing(settings.databaseUrl);
  await runServerScript('migrate:dev', { env: serverEnv });
  await runCommand('tsx', ['dev/demo/seed.ts'], { env: serverEnv });
}

function printSummary(): void {
  console.log(`
Preview  http://127.0.0.1:${settings.previewPort}${PREVIEW_BASE_PATH}  (each tab is its own device)
Server   http://127.0.0.1:${settings.serverPort}
Metro    http://127.0.0.1:${settings.metroPort}
`);
  console.table(demoLogins);
}

async function runProcesses(): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: 'npm run --silent dev',
        cwd: SERVER_DIRECTORY,
        env: serverEnv,
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${settings.metroPort}`,
      },
      { name: 'preview', command: 'tsx scripts/preview.ts' },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => {
    throw new Error('A development process failed; its output is above.');
  });
}

runScript(async () => {
  await prepareDatabase();
  printSummary();
  await runProcesses();
});
