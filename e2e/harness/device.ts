import type {
  Browser,
  BrowserContext,
  Page,
  WebSocketRoute,
} from '@playwright/test';
import { SECURE_STORAGE_KEY } from '../../dev/fakes/storage';
import { PREVIEW_BASE_PATH } from '../../dev/preview/basePath';
import type { Account } from './accounts';
import { getEnvironment } from './environment';
import type { Variant } from './variants';

export function createDeviceContext(
  browser: Browser,
  variant: Variant,
): Promise<BrowserContext> {
  return browser.newContext({
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    locale: `${variant.language}-US`,
  });
}

/** Returns a function that cuts or restores the page's HTTP and socket access to the server. */
async function controlServerAccess(page: Page) {
  const openSockets = new Set<WebSocketRoute>();
  let isReachable = true;

  await page.route(
    url => !url.pathname.startsWith(PREVIEW_BASE_PATH),
    route =>
      isReachable ? route.continue() : route.abort('connectionrefused'),
  );
  await page.routeWebSocket(/socket\.io/, async socket => {
    if (isReachable) {
      openSockets.add(socket).add(socket.connectToServer());
    } else {
      await socket.close();
    }
  });

  return async (nextIsReachable: boolean) => {
    isReachable = nextIsReachable;
    if (!isReachable) {
      await Promise.all([...openSockets].map(socket => socket.close()));
      openSockets.clear();
    }
  };
}

/** Stores the session for the first launch only, so that a sign-out survives a reload. */
export async function storeAuthSession(page: Page, { token, user }: Account) {
  await page.addInitScript(
    ({ key, value }) => {
      if (sessionStorage.getItem('hasLaunched') === null) {
        sessionStorage.setItem('hasLaunched', 'true');
        sessionStorage.setItem(key, value);
      }
    },
    { key: SECURE_STORAGE_KEY, value: JSON.stringify({ token, user }) },
  );
}

export interface LaunchOptions {
  /** Runs before the app loads, for example to hold or fail its first requests. */
  beforeLaunch?(page: Page): Promise<unknown>;
}

export async function launchDevice(
  context: BrowserContext,
  variant: Variant,
  account: Account | null,
  { beforeLaunch }: LaunchOptions,
) {
  const page = await context.newPage();
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: variant.safeAreaInsets,
  });
  const setServerReachable = await controlServerAccess(page);
  if (account) {
    await storeAuthSession(page, account);
  }
  await beforeLaunch?.(page);
  await page.goto(
    `${getEnvironment().previewUrl}?fontScale=${variant.fontScale}`,
  );

  return {
    page,
    /** Takes the network away: requests fail, sockets close and the device reports offline. */
    async goOffline() {
      await context.setOffline(true);
      await setServerReachable(false);
    },
    async goOnline() {
      await setServerReachable(true);
      await context.setOffline(false);
    },
    /** Cuts or restores the server while the device reports online. The page can still reload. */
    setServerReachable,
    /** Changes what the device reports while the server stays reachable. */
    setNetworkStatus: (isOnline: boolean) =>
      page.evaluate(value => fakeDevice.setNetworkStatus(value), isOnline),
    /** Keep-awake, shared files and texts, and haptics. */
    getState: () => page.evaluate(() => fakeDevice.state),
  };
}

export type Device = Awaited<ReturnType<typeof launchDevice>>;
