import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { closeTransport, type SocketServer } from './socketServer.ts';

const HEARTBEAT_INTERVAL_MS = 2000;
const HEARTBEAT_TIMEOUT_MS = 10_000;

/**
 * A process that crashes may have committed changes whose events it never
 * sent, so this process's clients then reconnect and refetch. Returns the
 * function that announces this process's own clean stop.
 */
export function startProcessMonitor(io: SocketServer, logger: Logger) {
  const ownProcessId = randomUUID();
  const timeoutsByProcessId = new Map<string, NodeJS.Timeout>();

  function clearProcessTimeout(processId: string) {
    clearTimeout(timeoutsByProcessId.get(processId));
    timeoutsByProcessId.delete(processId);
  }

  function handleTimeout(processId: string) {
    logger.warn('another server process missed its heartbeats');
    clearProcessTimeout(processId);
    io.sockets.sockets.forEach(closeTransport);
  }

  io.on('processStopped', clearProcessTimeout);
  io.on('processHeartbeat', (processId: string) => {
    clearProcessTimeout(processId);
    const timeout = setTimeout(handleTimeout, HEARTBEAT_TIMEOUT_MS, processId);
    timeoutsByProcessId.set(processId, timeout.unref());
  });

  const sendHeartbeat = () =>
    io.serverSideEmit('processHeartbeat', ownProcessId);
  sendHeartbeat();
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);

  return function stopProcessMonitor() {
    clearInterval(heartbeatTimer);
    io.serverSideEmit('processStopped', ownProcessId);
  };
}
