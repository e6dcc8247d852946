import type { Page, Route } from '@playwright/test';

/** Ends an interception. */
type Restore = () => Promise<void>;

/** `endpoint` is a method and a path in which `*` matches one segment: `GET /classes/*`. */
async function interceptRequests(
  page: Page,
  endpoint: string,
  handleRoute: (route: Route) => Promise<void>,
): Promise<Restore> {
  const [method, pathPattern = ''] = endpoint.split(' ');
  const pathRegExp = new RegExp(`^${pathPattern.replaceAll('*', '[^/]+')}$`);
  let isActive = true;

  await page.route(
    url => pathRegExp.test(url.pathname),
    route =>
      isActive && route.request().method() === method
        ? handleRoute(route)
        : route.fallback(),
  );
  return async () => {
    isActive = false;
  };
}

/** Keeps matching requests pending until the returned function is called. */
export async function holdRequests(
  page: Page,
  endpoint: string,
): Promise<Restore> {
  const heldRoutes: Route[] = [];
  const restore = await interceptRequests(page, endpoint, async route => {
    heldRoutes.push(route);
  });
  return async () => {
    await restore();
    await Promise.all(heldRoutes.map(route => route.fallback()));
  };
}

/** Answers matching requests with an error until the returned function is called. */
export function failRequests(
  page: Page,
  endpoint: string,
  { status = 500, code = 'internalError' } = {},
): Promise<Restore> {
  return interceptRequests(page, endpoint, route =>
    route.fulfill({ status, json: { code, message: 'Injected by the test' } }),
  );
}
