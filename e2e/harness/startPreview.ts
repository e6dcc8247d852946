import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createLogger,
  build,
  mergeConfig,
  preview,
  type InlineConfig,
} from 'vite';
import { createViteConfig } from '../../dev/preview/createViteConfig';
import type { Cleanup } from './cleanup';

/** Builds and serves the preview, and returns its URL. */
export async function startPreview(
  apiUrl: string,
  cleanup: Cleanup,
  overrides: InlineConfig = {},
): Promise<string> {
  const outDir = await mkdtemp(path.join(tmpdir(), 'bellslip-preview-'));
  cleanup.add(() => rm(outDir, { recursive: true }));
  const config = mergeConfig(mergeConfig(createViteConfig(apiUrl), overrides), {
    logLevel: 'error',
    build: { outDir },
    preview: { port: 0 },
  });
  await build(config);

  // The proxy would log every socket that a closing page resets.
  const server = await preview({
    ...config,
    customLogger: createLogger('silent'),
  });
  cleanup.add(() => server.close());

  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('The preview server has no local URL');
  }
  return url;
}
