import type { Page } from '@playwright/test';

import { acceptInvite, getInvite } from '@/network/generated';

import { openSeededPetScreen } from '../support/album';
import {
  createOwnedAlbum,
  createSharedAlbum,
  createTestInvite,
  createTestUser,
  LONG_PERSON_NAME,
  type TestUser,
} from '../support/api';
import { getButton, openApp, setOffline, stallRequests } from '../support/app';
import { defineScreen, defineState } from '../support/scenes';
import { API_URL } from '../support/urls';

const UNKNOWN_CODE = '00000000';

async function openNewInvite(page: Page, invitee: TestUser) {
  const { owner, pet } = await createOwnedAlbum();
  const { inviteCode } = await createTestInvite(owner, pet, { level: 'family' });
  await openApp(page, invitee, `/invite/${inviteCode}`);
  await page.getByText('Maya invited you to Biscuit’s album').waitFor();
}

async function openUnknownInvite(page: Page) {
  await openApp(page, await createTestUser(), `/invite/${UNKNOWN_CODE}`);
}

async function openJoin(page: Page) {
  await openApp(page, await createTestUser(), '/join');
  await page.getByText('Got an invite?').waitFor();
}

defineScreen('invite-form', async (page) => {
  await openSeededPetScreen(page, 'seats/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam');
});

defineState('invite-form-limit-reached', async (page) => {
  const { owner, pet } = await createSharedAlbum({ level: 'family' });
  await openApp(page, owner, `/pets/${pet.id}/seats/new`);
  await page.getByRole('radio', { name: /^Family/ }).click();
  await getButton(page, 'Upgrade').waitFor();
});

defineScreen('invite-result', async (page) => {
  await openSeededPetScreen(page, 'seats');
  await getButton(page, /^Sam/).click();
  await getButton(page, 'Show invite').click();
  await page.getByText('Sam is invited to Biscuit’s album').waitFor();
});

defineState('invite-result-long-name', async (page) => {
  const { owner, pet } = await createOwnedAlbum();
  const seat = await createTestInvite(owner, pet, { displayName: LONG_PERSON_NAME });
  await openApp(page, owner, `/pets/${pet.id}/seats/${seat.id}`);
  await getButton(page, 'Share invite').waitFor();
});

defineState('invite-result-accepted', async (page) => {
  const { owner, pet, seat } = await createSharedAlbum();
  await openApp(page, owner, `/pets/${pet.id}/seats/${seat.id}`);
  await page.getByText('Accepted by Priya').waitFor();
});

defineScreen('join', openJoin);

defineState('join-invalid-code', async (page) => {
  await openJoin(page);
  await page.getByRole('textbox', { name: 'Invite code' }).fill('K7QM');
  await getButton(page, 'Continue').click();
  await page.getByText('An invite code has 8 letters and numbers.').waitFor();
});

defineScreen('accept-invite', async (page) => openNewInvite(page, await createTestUser()));

defineState('accept-invite-decline', async (page) => {
  await openNewInvite(page, await createTestUser());
  await getButton(page, 'Decline').click();
  await page.getByText('Decline this invite?').waitFor();
});

defineState('accept-invite-quota-full', async (page) => {
  const invitee = await createTestUser();
  for (let index = 0; index < 5; index += 1) {
    const { owner, pet } = await createOwnedAlbum();
    const { inviteCode: code } = await createTestInvite(owner, pet);
    await acceptInvite({ client: invitee.client, path: { code } });
  }
  await openNewInvite(page, invitee);
});

defineState('accept-invite-signed-out', async (page) => {
  await page.goto(`/invite/${UNKNOWN_CODE}`);
  await page.getByText('Your invite is waiting').waitFor();
});

defineState('accept-invite-loading', async (page) => {
  await stallRequests(page, `/invites/${UNKNOWN_CODE}`);
  await openUnknownInvite(page);
  await page.getByRole('heading', { name: 'Invite' }).waitFor();
});

defineState('accept-invite-offline', async (page) => {
  await openJoin(page);
  await page.getByRole('textbox', { name: 'Invite code' }).fill(UNKNOWN_CODE);
  await setOffline(page, true);
  await getButton(page, 'Continue').click();
  await page.getByRole('heading', { name: 'No connection' }).waitFor();
});

defineState('accept-invite-unknown', async (page) => {
  await openUnknownInvite(page);
  await page.getByText('No invite with that code').waitFor();
});

defineState('accept-invite-expired', async (page) => {
  await page.route(`${API_URL}/invites/*`, (route) =>
    route.fulfill({ status: 410, json: { code: 'invite_expired', message: 'forced by the test' } }),
  );
  await openUnknownInvite(page);
  await page.getByText('That invite has expired').waitFor();
});

defineState('accept-invite-used', async (page) => {
  const { seat } = await createSharedAlbum();
  await openApp(page, await createTestUser(), `/invite/${seat.inviteCode}`);
  await page.getByText('This code no longer works').waitFor();
});

defineState('accept-invite-own-pet', async (page) => {
  const { owner, seat } = await createSharedAlbum();
  await openApp(page, owner, `/invite/${seat.inviteCode}`);
  await page.getByText('That’s your own album').waitFor();
});

defineState('accept-invite-already-holder', async (page) => {
  const { holder, seat } = await createSharedAlbum();
  await openApp(page, holder, `/invite/${seat.inviteCode}`);
  await page.getByText('You’re already in').waitFor();
});

defineState('accept-invite-rate-limited', async (page) => {
  const user = await createTestUser();
  await Promise.allSettled(
    Array.from({ length: 10 }, () =>
      getInvite({ client: user.client, path: { code: UNKNOWN_CODE } }),
    ),
  );
  await openApp(page, user, `/invite/${UNKNOWN_CODE}`);
  await page.getByText('Too many tries').waitFor();
});
