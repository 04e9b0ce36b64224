import type { Page } from '@playwright/test';

import type { TestUser } from './api';
import { API_URL } from './urls';

/** Opens the app at `path`, signed in as `user`. */
export async function openApp(page: Page, user: TestUser, path = '/') {
  await page.goto('/metadata.json');
  await page.evaluate(
    (tokens) => localStorage.setItem('tokens', tokens),
    JSON.stringify(user.tokens),
  );
  await page.goto(path);
}

export function getButton(page: Page, name: string | RegExp) {
  // A dialog or sheet comes after the screen under it.
  return page.getByRole('button', { name, exact: true }).last();
}

export async function waitForImages(page: Page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      // A lazy image below the fold would never complete.
      image.loading = 'eager';
      return image.complete;
    }),
  );
}

function matchApiPath(path: string) {
  return (url: URL) => url.origin === API_URL && url.pathname === path;
}

/** Leaves requests for `path` unanswered, to hold a screen in its loading state. */
export async function stallRequests(page: Page, path: string) {
  await page.route(matchApiPath(path), () => undefined);
}

export async function failRequests(page: Page, path: string) {
  await page.route(matchApiPath(path), (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'forced by the test' } }),
  );
}

export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  // NetInfo listens to this event, which Chromium's emulation does not always send.
  await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
}

/** Loses the connection during the first request for `path`. */
export async function disconnectOnRequest(page: Page, path: string) {
  await page.route(matchApiPath(path), async (route) => {
    // The preview downloads the images that a phone has in its bundle.
    await waitForImages(page);
    await setOffline(page, true);
    await route.abort('internetdisconnected');
  });
}

export async function denyMediaPermission(page: Page) {
  await page.evaluate(() => localStorage.setItem('mediaPermission', 'denied'));
}
