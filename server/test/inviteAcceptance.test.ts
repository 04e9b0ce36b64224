import { describe, expect, it } from 'vitest';

import { createTestInvite, createTestUser, setPlan } from './support/factories.ts';
import { createHeldSeats, createOpenInvite } from './support/invites.ts';
import { listInbox } from './support/inbox.ts';

describe('POST /invites/:code/accept', () => {
  it('returns the pet with the role of the seat', async () => {
    const { invitee, pet, code } = await createOpenInvite();

    const response = await invitee.post(`/invites/${code}/accept`);

    expect(response.body).toMatchObject({ id: pet.id, role: 'friends' });
  });

  it('notifies the owner with the name of the user who accepted', async () => {
    const { owner, invitee, code } = await createOpenInvite();

    await invitee.post(`/invites/${code}/accept`).expect(200);

    expect(await listInbox(owner, 'invite_accepted')).toMatchObject([{ actorName: 'Priya' }]);
  });

  it('returns own_invite to the owner', async () => {
    const { owner, code } = await createOpenInvite();

    const response = await owner.post(`/invites/${code}/accept`);

    expect(response.body.code).toBe('own_invite');
  });

  it('gives the seat to one of three users who race for a code', async () => {
    const { code } = await createOpenInvite();
    const users = await Promise.all([createTestUser(), createTestUser(), createTestUser()]);

    const responses = await Promise.all(users.map((user) => user.post(`/invites/${code}/accept`)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('gives one seat to a user who accepts two invites to a pet in parallel', async () => {
    const { owner, pet, invitee, code } = await createOpenInvite();
    const { inviteCode: otherCode } = await createTestInvite(owner, pet);

    const responses = await Promise.all([
      invitee.post(`/invites/${code}/accept`),
      invitee.post(`/invites/${otherCode}/accept`),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('held seat limit', () => {
  it('reports in the lookup that a free user with 5 seats cannot accept', async () => {
    const { invitee, code } = await createOpenInvite();
    await createHeldSeats(invitee, 5);

    const response = await invitee.get(`/invites/${code}`);

    expect(response.body.canAccept).toBe(false);
  });

  it('leaves a refused invite usable', async () => {
    const { invitee, code } = await createOpenInvite();
    await createHeldSeats(invitee, 5);
    await invitee.post(`/invites/${code}/accept`).expect(402);
    await setPlan(invitee, 'member');

    const response = await invitee.post(`/invites/${code}/accept`);

    expect(response.status).toBe(200);
  });

  it('accepts one of two parallel invites for the last slot', async () => {
    const { invitee, code } = await createOpenInvite();
    const { code: otherCode } = await createOpenInvite();
    await createHeldSeats(invitee, 4);

    const responses = await Promise.all([
      invitee.post(`/invites/${code}/accept`),
      invitee.post(`/invites/${otherCode}/accept`),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 402]);
  });
});

describe('POST /invites/:code/decline', () => {
  it('consumes the code', async () => {
    const { invitee, code } = await createOpenInvite();
    await invitee.post(`/invites/${code}/decline`).expect(204);

    const response = await invitee.post(`/invites/${code}/accept`);

    expect(response.body.code).toBe('invite_used');
  });

  it('notifies the owner with the name of the user who declined', async () => {
    const { owner, invitee, code } = await createOpenInvite();

    await invitee.post(`/invites/${code}/decline`).expect(204);

    expect(await listInbox(owner, 'invite_declined')).toMatchObject([{ actorName: 'Priya' }]);
  });
});
