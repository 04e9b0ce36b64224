import { createTestInvite, createTestPet, createTestUser, devApi, type TestUser } from './api';

export const PURCHASE_LABEL = 'Purchase · $2.99 a month';

export interface FakeStoreSettings {
  nextOutcome?: 'cancelled' | 'pending' | 'failed';
  isAvailable?: boolean;
  hasSubscription?: boolean;
}

export async function configureFakeStore({ email }: TestUser, settings: FakeStoreSettings) {
  await devApi.put('/store', { email, ...settings });
}

export async function downgradeUser({ email }: TestUser) {
  await devApi.put('/entitlement', { email, active: false });
}

/** A former member with two pets, two Family seats and three Friends seats. */
export async function createDowngradedOwner() {
  const owner = await createTestUser({ isMember: true });
  const olderPet = await createTestPet(owner);
  const newerPet = await createTestPet(owner, { name: 'Miso', species: 'cat' });
  await createTestInvite(owner, olderPet, { displayName: 'Rose', level: 'family' });
  await createTestInvite(owner, newerPet, { displayName: 'Dad', level: 'family' });
  await createTestInvite(owner, olderPet, { displayName: 'Priya' });
  await createTestInvite(owner, olderPet, { displayName: 'Tom' });
  await createTestInvite(owner, newerPet, { displayName: 'Lena' });
  await downgradeUser(owner);
  return { owner, olderPet, newerPet };
}
