import type { AppContext } from './context.ts';
import { storePendingTotals } from './modules/analytics/storedTotals.ts';
import { endOverdueSessions } from './modules/sessions/endService.ts';

interface Job {
  description: string;
  intervalMs: number;
  /** Every process runs it, so it must be safe to run in several at once. */
  run(context: AppContext, signal: AbortSignal): Promise<void>;
}

const jobs: Job[] = [
  {
    description: 'ending overdue sessions',
    intervalMs: 5000,
    run: context => endOverdueSessions(context),
  },
  {
    description: 'storing totals',
    intervalMs: 60_000,
    run: ({ db }, signal) => storePendingTotals(db, signal),
  },
];

function startJob(context: AppContext, job: Job) {
  const controller = new AbortController();
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= job
      .run(context, controller.signal)
      .catch((err: unknown) => {
        context.logger.error({ err }, `${job.description} failed`);
      })
      .finally(() => {
        currentRun = undefined;
      });
  }, job.intervalMs);

  return async function stopJob() {
    clearInterval(timer);
    controller.abort();
    await currentRun;
  };
}

/** Runs the periodic jobs until the returned function is called. */
export function startJobs(context: AppContext) {
  const stopFunctions = jobs.map(job => startJob(context, job));
  return () => Promise.all(stopFunctions.map(stopJob => stopJob()));
}
