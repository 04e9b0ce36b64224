import { expect, test, type Page } from '@playwright/test';

import { expectImageLoaded, getTiles } from '../support/album';
import { createOwnedAlbum, createTestPhoto, createTestVideo } from '../support/api';
import { getButton, openApp } from '../support/app';

/** Opens the first of two photos, captioned "Newer" and "Older". */
async function openViewer(page: Page) {
  const { owner, pet } = await createOwnedAlbum();
  await createTestPhoto(owner, pet, { caption: 'Older' });
  await createTestPhoto(owner, pet, { caption: 'Newer' });
  await openApp(page, owner, `/pets/${pet.id}`);
  await getTiles(page).first().click();
  const image = page.getByRole('img', { name: /Newer/ });
  await expectImageLoaded(image);
  return image;
}

/** The events carry their own timestamps, so the gesture's velocity is the same on any machine. */
async function dragFromRightEdge(page: Page, deltaX: number, deltaY: number) {
  const session = await page.context().newCDPSession(page);
  const eventTypes = [
    'mousePressed',
    ...Array<'mouseMoved'>(12).fill('mouseMoved'),
    'mouseReleased',
  ] as const;
  const startSeconds = Date.now() / 1000;
  for (const [index, type] of eventTypes.entries()) {
    const progress = index / (eventTypes.length - 1);
    await session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      clickCount: 1,
      // A finger accelerates. The pager reads the direction from the first few small movements.
      x: 390 + deltaX * progress ** 2,
      y: 400 + deltaY * progress ** 2,
      timestamp: startSeconds + 0.15 * progress,
    });
  }
}

test('a swipe shows the next photo', async ({ page }) => {
  await openViewer(page);

  // Well past half the screen, because a busy machine makes the pager treat a swipe as a slow drag.
  await dragFromRightEdge(page, -370, 0);

  await expect(page.getByText('Older')).toBeVisible();
});

test('a drag down closes the viewer', async ({ page }) => {
  await openViewer(page);

  await dragFromRightEdge(page, 0, 250);

  await expect(page).not.toHaveURL(/viewer/);
});

test('a tap hides the controls', async ({ page }) => {
  await openViewer(page);

  await page.mouse.click(206, 400);

  await expect(getButton(page, 'Close')).toBeHidden();
});

test('a double tap zooms in', async ({ page }) => {
  const image = await openViewer(page);

  await page.mouse.dblclick(206, 400);

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(800);
});

test('a video plays after its first URL is refused', async ({ page }) => {
  const { owner, pet } = await createOwnedAlbum({ isMember: true });
  await createTestVideo(owner, pet);
  await openApp(page, owner, `/pets/${pet.id}`);
  await page.route('**/media/*/video?*', (route) => route.fulfill({ status: 403 }), { times: 1 });

  await getTiles(page).click();

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});
