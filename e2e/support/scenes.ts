import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { createOwnedAlbum } from './api';
import { disconnectOnRequest, failRequests, openApp, stallRequests, waitForImages } from './app';
import { API_URL } from './urls';

const VIEWPORTS = [
  { width: 412, height: 892 },
  { width: 320, height: 640 },
];
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Brings `page` into the state to capture, and waits for something that only that state shows. */
type ArrangeScene = (page: Page) => Promise<unknown>;

/** Waits until images have loaded, finite animations have ended and nothing moves between frames. */
export async function waitForStableLayout(page: Page) {
  await waitForImages(page);
  await page.evaluate(async () => {
    const describeLayout = () =>
      [...document.querySelectorAll('[role], img')]
        .filter((element) => !element.closest('[role=progressbar]'))
        .map((element) => JSON.stringify(element.getBoundingClientRect()))
        .join();
    const isAnimating = () =>
      document
        .getAnimations()
        .some(
          ({ playState, effect }) =>
            playState === 'running' && effect?.getTiming().iterations !== Infinity,
        );

    let previousLayout = '';
    for (let stableFrameCount = 0; stableFrameCount < 6;) {
      await new Promise(requestAnimationFrame);
      const layout = describeLayout();
      stableFrameCount = layout === previousLayout && !isAnimating() ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  });
}

async function saveScreenshots(page: Page, name: string) {
  // The server's own pages are also read on a computer, and scroll as one document.
  const isServerPage = page.url().startsWith(API_URL);
  for (const viewport of isServerPage ? [...VIEWPORTS, DESKTOP_VIEWPORT] : VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      await page.screenshot({
        path: `screenshots/${colorScheme}-${viewport.width}/${name}.png`,
        fullPage: isServerPage,
      });
    }
  }
}

async function listAccessibilityViolations(page: Page) {
  await waitForStableLayout(page);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function defineScene(name: string, tag: string, arrangeScene: ArrangeScene) {
  test(name, { tag }, async ({ page }, { project }) => {
    await arrangeScene(page);
    const violations = await listAccessibilityViolations(page);
    if (project.name === 'screenshots') {
      await saveScreenshots(page, name);
    }
    expect(violations).toEqual([]);
    expect(await page.pageErrors()).toEqual([]);
  });
}

/** A screen in its usual state. `npm test` checks it with axe; `npm run screenshots` captures it. */
export function defineScreen(name: string, arrangeScene: ArrangeScene) {
  defineScene(name, '@screen', arrangeScene);
}

/** Another state of a screen. `npm run screenshots` checks and captures it. */
export function defineState(name: string, arrangeScene: ArrangeScene) {
  defineScene(name, '@state', arrangeScene);
}

/** The states of the screen at `path` while its request to `apiPath` is pending, failed or offline. */
export function defineRequestStates(name: string, path: string, apiPath: string) {
  async function openScreen(page: Page, interceptRequests: typeof failRequests) {
    const { owner, pet } = await createOwnedAlbum();
    await interceptRequests(page, apiPath.replace(':petId', pet.id));
    await openApp(page, owner, path.replace(':petId', pet.id));
  }

  defineState(`${name}-loading`, async (page) => {
    await openScreen(page, stallRequests);
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  });

  defineState(`${name}-error`, async (page) => {
    await openScreen(page, failRequests);
    await page.getByText('That didn’t load').waitFor();
  });

  defineState(`${name}-no-connection`, async (page) => {
    await openScreen(page, disconnectOnRequest);
    await page.getByRole('heading', { name: 'No connection' }).waitFor();
  });
}
