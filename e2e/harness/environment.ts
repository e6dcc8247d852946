const VARIABLE_NAME = 'E2E_ENVIRONMENT';

/** The addresses of one test run's database, server and preview. */
interface Environment {
  databaseUrl: string;
  apiUrl: string;
  previewUrl: string;
}

/** Workers inherit the environment variables that global setup sets. */
export function setEnvironment(environment: Environment): void {
  process.env[VARIABLE_NAME] = JSON.stringify(environment);
}

export function getEnvironment(): Environment {
  const json = process.env[VARIABLE_NAME];
  if (!json) {
    throw new Error(`${VARIABLE_NAME} is not set; global setup has not run`);
  }
  return JSON.parse(json);
}
