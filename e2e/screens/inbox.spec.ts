import type { Page } from '@playwright/test';
import { subMinutes } from 'date-fns/subMinutes';

import { listPhotos, type Notification, type Photo } from '@/network/generated';

import { createTestUser, getSeededAlbum, LONG_PERSON_NAME, LONG_PET_NAME } from '../support/api';
import { openApp } from '../support/app';
import { defineRequestStates, defineScreen, defineState } from '../support/scenes';
import { API_URL } from '../support/urls';

async function setPushPermission(page: Page, permission: 'granted' | 'denied') {
  await page.addInitScript((value) => localStorage.setItem('pushPermission', value), permission);
}

/** Opens an inbox that spans several days, which the real API cannot be made to return. */
async function openMockedInbox(
  page: Page,
  listItems: (photos: Photo[]) => Partial<Notification>[],
) {
  const { user, pet } = await getSeededAlbum();
  const { data } = await listPhotos({ client: user.client, path: { id: pet.id } });
  const items = listItems(data.items).map((overrides, index) => ({
    id: String(index),
    createdAt: subMinutes(new Date(), index * 317).toISOString(),
    isRead: index > 1,
    actorName: 'Priya',
    petName: 'Biscuit',
    photoCount: 1,
    photos: [],
    ...overrides,
  }));
  await page.route(`${API_URL}/notifications`, (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await setPushPermission(page, 'denied');
  await openApp(page, user, '/inbox');
  await page.getByText('Today').waitFor();
}

defineScreen('inbox', async (page) => {
  const { user } = await getSeededAlbum();
  await openApp(page, user, '/inbox');
  await page.getByText('Today').waitFor();
});

defineState('inbox-holder', (page) =>
  openMockedInbox(page, (photos) => [
    { type: 'photos_added', photoCount: 12, photos: photos.slice(0, 4) },
    { type: 'contribution_approved', photos: photos.slice(4, 5) },
    { type: 'contribution_rejected', note: 'A bit blurry. Do you have another?' },
    { type: 'export_ready' },
    { type: 'report_upheld' },
    { type: 'seat_revoked', petName: 'Juno' },
  ]),
);

defineState('inbox-long-names', (page) =>
  openMockedInbox(page, (photos) => [
    {
      type: 'caption_changed',
      actorName: LONG_PERSON_NAME,
      petName: LONG_PET_NAME,
      photos: photos.slice(0, 1),
    },
    { type: 'photo_under_review', petName: LONG_PET_NAME },
    { type: 'invite_declined', actorName: LONG_PERSON_NAME },
    { type: 'report_dismissed' },
  ]),
);

defineState('inbox-empty', async (page) => {
  await setPushPermission(page, 'granted');
  await openApp(page, await createTestUser(), '/inbox');
  await page.getByText('All quiet for now').waitFor();
});

defineRequestStates('inbox', '/inbox', '/notifications');

defineScreen('notification-settings', async (page) => {
  await setPushPermission(page, 'granted');
  await openApp(page, await createTestUser(), '/settings/notifications');
  await page.getByRole('switch', { name: /Exports/ }).waitFor();
});

defineState('notification-settings-undetermined', async (page) => {
  await openApp(page, await createTestUser(), '/settings/notifications');
  await page.getByText('Tell me about').waitFor();
});

defineState('notification-settings-denied', async (page) => {
  await setPushPermission(page, 'denied');
  await openApp(page, await createTestUser(), '/settings/notifications');
  await page.getByText('Tell me about').waitFor();
});

defineRequestStates('notification-settings', '/settings/notifications', '/me/push-preferences');
