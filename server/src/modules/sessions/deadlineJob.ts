import type { AppContext } from '../../context.ts';
import { endOverdueSessions } from './endService.ts';

const CHECK_INTERVAL_MS = 5000;

/** Ends overdue sessions until the returned function is called. */
export function startDeadlineJob(context: AppContext) {
  let currentCheck: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentCheck ??= endOverdueSessions(context)
      .catch((err: unknown) => {
        context.logger.error({ err }, 'ending overdue sessions failed');
      })
      .finally(() => {
        currentCheck = undefined;
      });
  }, CHECK_INTERVAL_MS);

  return async function stopDeadlineJob() {
    clearInterval(timer);
    await currentCheck;
  };
}
