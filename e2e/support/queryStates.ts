import {
  capture,
  failRequests,
  holdRequests,
  type Device,
  type Translate,
} from '../harness';

interface QueryScreen {
  /** The prefix of the three screenshots. */
  name: string;
  endpoint: string;
  openScreen(): Promise<unknown>;
}

/** Captures a screen's loading, error and offline states, and returns once its data has loaded. */
export async function captureQueryStates(
  { page, goOffline, goOnline }: Device,
  t: Translate,
  { name, endpoint, openScreen }: QueryScreen,
) {
  const getHeading = (key: string) =>
    page.getByRole('heading', { name: t(key) }).last();
  const restoreRequests = await failRequests(page, endpoint);
  const releaseRequests = await holdRequests(page, endpoint);
  await openScreen();
  await capture(page, `${name}-loading`);

  await releaseRequests();
  await getHeading('loadFailed').waitFor();
  await capture(page, `${name}-error`);

  await goOffline();
  await getHeading('offline.heading').waitFor();
  await capture(page, `${name}-offline`);

  await restoreRequests();
  await goOnline();
  await getHeading('offline.heading').waitFor({ state: 'hidden' });
  await getHeading('loadFailed').waitFor({ state: 'hidden' });
}
