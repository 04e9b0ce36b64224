import type { Page } from '@playwright/test';

import { getSeededAlbum } from './api';
import { openApp } from './app';

export const LONG_PERSON_NAME = 'Great-aunt Wilhelmina Featherstonehaughs';

/** Opens a screen under `/pets/:id` as the owner of the seeded album. */
export async function openSeededPetScreen(page: Page, subpath: string) {
  const { user, pet } = await getSeededAlbum();
  await openApp(page, user, `/pets/${pet.id}/${subpath}`);
}
