import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import openapiTS, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';
import { ROOT_DIRECTORY } from './support/paths';
import { runScript } from './support/runScript';
import { runServerScript } from './support/server';

const OPENAPI_PATH = path.join(ROOT_DIRECTORY, 'server/openapi.json');
const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'src/services/api/generated',
);
const SCHEMA_PATH = path.join(OUTPUT_DIRECTORY, 'schema.d.ts');
const LIMITS_PATH = path.join(OUTPUT_DIRECTORY, 'limits.ts');
const GENERATED_PATHS = [OPENAPI_PATH, SCHEMA_PATH, LIMITS_PATH];

async function writeSource(filePath: string, source: string): Promise<void> {
  const header =
    '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.';
  const options = { ...(await resolveConfig(filePath)), filepath: filePath };
  await writeFile(filePath, await format(`${header}\n\n${source}`, options));
}

async function generateFiles(): Promise<void> {
  await runServerScript('generate:openapi');
  const document = JSON.parse(await readFile(OPENAPI_PATH, 'utf8'));
  // Without this option, a request field that has a default is typed as required.
  const schema = await openapiTS(document, { defaultNonNullable: false });
  const limits = JSON.stringify(document['x-limits'], null, 2);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeSource(SCHEMA_PATH, astToString(schema));
  await writeSource(LIMITS_PATH, `export const limits = ${limits} as const;`);
}

function readGeneratedFiles(): Promise<string[]> {
  return Promise.all(
    GENERATED_PATHS.map(filePath => readFile(filePath, 'utf8')),
  );
}

async function checkFiles(): Promise<void> {
  const previousContents = await readGeneratedFiles();
  await generateFiles();
  const contents = await readGeneratedFiles();
  const stalePaths = GENERATED_PATHS.filter(
    (_, index) => contents[index] !== previousContents[index],
  ).map(filePath => path.relative(ROOT_DIRECTORY, filePath));

  if (stalePaths.length > 0) {
    throw new Error(
      `Regenerated stale files; commit them: ${stalePaths.join(', ')}`,
    );
  }
}

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
runScript(values.check ? checkFiles : generateFiles);
