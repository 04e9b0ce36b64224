import { createSharedAlbum, createTestUser, getSeededAlbum } from '../support/api';
import { openApp, setOffline } from '../support/app';
import { defineRequestStates, defineScreen, defineState } from '../support/scenes';

defineScreen('my-pets', async (page) => {
  const { user } = await getSeededAlbum();
  await openApp(page, user);
  await page.getByText('Shared with you').waitFor();
});

defineState('my-pets-empty', async (page) => {
  await openApp(page, await createTestUser());
  await page.getByText('Add your first pet').waitFor();
});

defineState('my-pets-holder', async (page) => {
  const { user } = await getSeededAlbum('rose@example.com');
  await openApp(page, user);
  await page.getByText('Shared with you').waitFor();
});

defineState('my-pets-limit-reached', async (page) => {
  const { owner } = await createSharedAlbum();
  await openApp(page, owner);
  await page.getByText('Upgrade to add another pet').waitFor();
});

defineState('my-pets-offline', async (page) => {
  const { user } = await getSeededAlbum();
  await openApp(page, user);
  await page.getByText('Shared with you').waitFor();
  await page.waitForLoadState('networkidle');
  await setOffline(page, true);
  await page.getByText('You’re offline').waitFor();
});

defineRequestStates('my-pets', '/', '/pets');
