import type { Page, Route } from '@playwright/test';

/** Leaves matching requests pending. The returned function fails them, and all later ones. */
export async function suspendRequests(page: Page, urlPattern: string) {
  const pendingRoutes: Route[] = [];
  const failRequest = (route: Route) => route.fulfill({ status: 500 });
  await page.route(urlPattern, route => pendingRoutes.push(route));

  return async function failRequests() {
    await page.route(urlPattern, failRequest);
    await Promise.all(pendingRoutes.map(failRequest));
  };
}
