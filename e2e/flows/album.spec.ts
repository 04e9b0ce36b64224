import { expect, test, type Page } from '@playwright/test';

import { listGalleries } from '@/network/generated';

import { expectImageLoaded, getTiles } from '../support/album';
import {
  createOwnedAlbum,
  createSharedAlbum,
  createTestGallery,
  createTestPhoto,
  devApi,
} from '../support/api';
import { getButton, openApp } from '../support/app';

async function readTileLabels(page: Page) {
  await getTiles(page).first().waitFor();
  return getTiles(page).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
}

async function createAlbumWithFamilyGallery() {
  const album = await createSharedAlbum({ level: 'friends' });
  const { owner, pet } = album;
  const familyGallery = await createTestGallery(owner, pet, {
    name: 'At home',
    audience: 'family',
  });
  const openGallery = await createTestGallery(owner, pet, { name: 'Walks' });
  await createTestPhoto(owner, pet, { galleryId: familyGallery.id, caption: 'On the sofa' });
  await createTestPhoto(owner, pet, { galleryId: openGallery.id, caption: 'In the park' });
  return album;
}

test('acceptance check 4: a Family gallery is not listed for a Friends seat', async ({ page }) => {
  const { holder, pet } = await createAlbumWithFamilyGallery();

  await openApp(page, holder, `/pets/${pet.id}`);

  await expect(page.getByRole('tab')).toHaveText(['All', 'Walks']);
});

test(
  'acceptance check 11: an expired signed URL is renewed and the image displays',
  { tag: '@clock' },
  async ({ page }) => {
    const { holder, pet } = await createSharedAlbum();
    let expiredUrlStatus = 0;
    // The URL ages between being issued and being loaded.
    await page.route(
      '**/media/**',
      async (route) => {
        await devApi.post('/clock', { advanceSeconds: 301 });
        const response = await route.fetch();
        expiredUrlStatus = response.status();
        await route.fulfill({ response });
      },
      { times: 1 },
    );

    await openApp(page, holder, `/pets/${pet.id}/search`);

    await expect.poll(() => expiredUrlStatus).toBe(403);
    await expectImageLoaded(getTiles(page).locator('img[src*=media]').last());
    await devApi.post('/clock', { advanceSeconds: -301 });
  },
);

test('the owner’s preview of a seat lists the same photos as the holder’s album', async ({
  page,
}) => {
  const { owner, holder, pet } = await createAlbumWithFamilyGallery();
  await openApp(page, holder, `/pets/${pet.id}`);
  const holderLabels = await readTileLabels(page);

  await openApp(page, owner, `/pets/${pet.id}/seats`);
  await getButton(page, /^Priya/).click();
  await getButton(page, 'See what Priya sees').click();

  await expect(page.getByText('Viewing as Priya')).toBeVisible();
  expect(holderLabels).toEqual(['Photo, 1 May 2026, In the park', 'Photo, 1 May 2026, First swim']);
  expect(await readTileLabels(page)).toEqual(holderLabels);
});

test('dragging a gallery saves the new order', async ({ page }) => {
  const { owner, pet } = await createOwnedAlbum();
  await createTestGallery(owner, pet, { name: 'Walks' });
  await createTestGallery(owner, pet, { name: 'Naps' });
  await openApp(page, owner, `/pets/${pet.id}/galleries`);
  const card = getButton(page, /^Walks/);
  const { width, y } = (await card.boundingBox())!;

  await card.hover();
  await page.mouse.down();
  // The card grows when the long press has lifted it.
  await expect.poll(async () => (await card.boundingBox())?.width).toBeGreaterThan(width);
  await page.mouse.move(206, y + 160, { steps: 20 });
  const saved = page.waitForResponse('**/gallery-order');
  await page.mouse.up();
  await saved;

  const { data } = await listGalleries({ client: owner.client, path: { id: pet.id } });
  expect(data.items.map(({ name }) => name)).toEqual(['Naps', 'Walks']);
});
