import { getMaintenanceUrl, runQuery } from './support/database';
import { runScript } from './support/runScript';
import { runServerScript } from './support/server';
import { settings } from './support/settings';

runScript(async () => {
  // The development database may not exist; the tests create their own.
  const databaseUrl = getMaintenanceUrl(settings.databaseUrl);
  await runQuery(databaseUrl, 'SELECT 1');
  await runServerScript('test', {
    args: process.argv.slice(2),
    env: { DATABASE_URL: databaseUrl },
  });
});
