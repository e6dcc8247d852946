import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../http/openApi.ts';
import { routes } from '../routes.ts';

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
