import { expect, type Locator, type Page } from '@playwright/test';

import { getSeededAlbum } from './api';
import { openApp } from './app';

export function getTiles(page: Page) {
  return page.getByRole('button', { name: /^(Photo|Video|Live photo), / });
}

export async function expectImageLoaded(image: Locator) {
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}

export async function scrollAlbum(page: Page, distance: number) {
  await page.mouse.move(160, 560);
  await page.mouse.wheel(0, distance);
}

export async function openSeededAlbum(
  page: Page,
  { subpath = '', email = 'maya@example.com' } = {},
) {
  const { user, pet } = await getSeededAlbum(email);
  await openApp(page, user, `/pets/${pet.id}${subpath}`);
  await getTiles(page).first().waitFor();
}

/** Opens a screen under `/pets/:id` as the owner of the seeded album. */
export async function openSeededPetScreen(page: Page, subpath: string) {
  const { user, pet } = await getSeededAlbum();
  await openApp(page, user, `/pets/${pet.id}/${subpath}`);
}
