import { createTestUser } from '../support/api';
import { openApp } from '../support/app';
import { defineState } from '../support/scenes';

defineState('not-found', async (page) => {
  await openApp(page, await createTestUser(), '/unknown-route');
  await page.getByRole('heading').waitFor();
});
