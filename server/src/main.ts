import { systemClock } from './clock.ts';
import { parseConfig } from './config.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';

const SHUTDOWN_TIMEOUT_MS = 15_000;

const config = parseConfig(process.env);
const logger = createLogger(config.logLevel);
const server = await startServer(config, systemClock, logger);
logger.info({ host: config.host, port: server.port }, 'server listening');

const signal = await new Promise(resolve => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
});
logger.info({ signal }, 'server draining');
setTimeout(() => {
  logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'drain timed out');
  process.exit(1);
}, SHUTDOWN_TIMEOUT_MS);
await server.close();
logger.info('server stopped');
// The adapter re-arms its heartbeat timer when it publishes during the drain.
process.exit(0);
