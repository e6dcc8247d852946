import { createServer, mergeConfig } from 'vite';
import { createViteConfig } from '../dev/preview/createViteConfig';
import { runScript } from './support/runScript';
import { settings } from './support/settings';

runScript(async () => {
  const config = createViteConfig(`http://127.0.0.1:${settings.serverPort}`);
  const server = await createServer(
    mergeConfig(config, { server: { port: settings.previewPort } }),
  );
  await server.listen();
});
