import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

const envFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(envFilePath)) {
  // Variables that are already set keep their values.
  process.loadEnvFile(envFilePath);
}

function readPort(name: string, defaultPort: number): number {
  const port = Number(process.env[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(
      `${name} is "${process.env[name]}"; expected an integer from 1 to 65535`,
    );
  }
  return port;
}

/** Development settings, from the environment or .env. .env.example describes them. */
export const settings = {
  databaseUrl:
    process.env.DATABASE_URL ||
    'postgres://postgres:postgres@127.0.0.1:5432/bellslip_dev',
  serverHost: process.env.HOST || '0.0.0.0',
  serverPort: readPort('PORT', 3000),
  metroPort: readPort('METRO_PORT', 8081),
  previewPort: readPort('PREVIEW_PORT', 5173),
  chromiumPath: process.env.CHROMIUM_PATH,
};
