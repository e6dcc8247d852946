import { randomBytes } from 'node:crypto';
import type { InlineConfig } from 'vite';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../scripts/support/database';
import { settings } from '../../scripts/support/settings';
import { createCleanup } from './cleanup';
import { setEnvironment } from './environment';
import { findFreePort } from './ports';
import { startPreview } from './startPreview';
import { startServer } from './startServer';

/** Gives the run its own database and ports, so several runs can share a machine. */
export async function startEnvironment(previewOverrides: InlineConfig = {}) {
  const databaseUrl = replaceDatabaseName(
    settings.databaseUrl,
    `bellslip_e2e_${randomBytes(6).toString('hex')}`,
  );
  const apiUrl = `http://127.0.0.1:${await findFreePort()}`;
  const cleanup = createCleanup();
  // The preview build blocks the event loop for longer than the connection timeout, so this goes first.
  await createDatabaseIfMissing(databaseUrl);
  cleanup.add(() => dropDatabase(databaseUrl));

  const serverStart = startServer(databaseUrl, apiUrl, cleanup);
  const previewStart = startPreview(apiUrl, cleanup, previewOverrides);
  try {
    const [, previewUrl] = await Promise.all([serverStart, previewStart]);
    setEnvironment({ databaseUrl, apiUrl, previewUrl });
  } catch (error) {
    await Promise.allSettled([serverStart, previewStart]);
    await cleanup.run();
    throw error;
  }
  return cleanup.run;
}

export default function setUpEnvironment() {
  return startEnvironment();
}
