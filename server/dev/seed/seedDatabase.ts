import { inArray } from 'drizzle-orm';

import type { AppContext } from '../../src/context.ts';
import { getSingleRow } from '../../src/db/database.ts';
import { users } from '../../src/db/schema/users.ts';
import { acceptInvite } from '../../src/modules/invites/service.ts';
import { createSeat } from '../../src/modules/seats/service.ts';
import { setEntitlement } from '../entitlement.ts';
import { TEST_LOGINS } from '../testLogins.ts';
import { BISCUIT, JUNO, MISO, seedAlbum } from './seedAlbums.ts';
import { seedReports } from './seedReports.ts';
import { uploadSeedPhoto } from './uploadSeedPhoto.ts';

async function seedUser({ db }: AppContext, login: typeof users.$inferInsert): Promise<string> {
  const user = await db.insert(users).values(login).returning().then(getSingleRow);
  return user.id;
}

/** Gives the test logins their albums and seats, unless the database already has them. */
export async function seedDatabase(context: AppContext): Promise<void> {
  const emails = Object.values(TEST_LOGINS).map(({ email }) => email);
  if ((await context.db.$count(users, inArray(users.email, emails))) > 0) {
    return;
  }
  const mayaId = await seedUser(context, TEST_LOGINS.paidOwner);
  const samId = await seedUser(context, TEST_LOGINS.freeOwner);
  const roseId = await seedUser(context, TEST_LOGINS.familyHolder);
  const priyaId = await seedUser(context, TEST_LOGINS.friendsHolder);
  const noorId = await seedUser(context, { ...TEST_LOGINS.moderator, isModerator: true });
  await setEntitlement(context.db, mayaId, true);

  const [biscuit, miso, juno] = await Promise.all([
    seedAlbum(context, mayaId, BISCUIT),
    seedAlbum(context, priyaId, MISO),
    seedAlbum(context, samId, JUNO),
  ]);

  const activeSeats = [
    { ownerId: mayaId, pet: biscuit, holderId: roseId, displayName: 'Grandma', level: 'family' },
    { ownerId: mayaId, pet: biscuit, holderId: priyaId, displayName: 'Priya', level: 'friends' },
    { ownerId: priyaId, pet: miso, holderId: mayaId, displayName: 'Maya', level: 'family' },
    { ownerId: samId, pet: juno, holderId: mayaId, displayName: 'Maya', level: 'friends' },
  ] as const;
  for (const { ownerId, pet, holderId, ...input } of activeSeats) {
    const { inviteCode } = await createSeat(context, ownerId, pet.id, input);
    await acceptInvite(context, holderId, inviteCode);
  }
  await createSeat(context, mayaId, biscuit.id, {
    displayName: 'Sam',
    level: 'family',
    contact: TEST_LOGINS.freeOwner.email,
  });

  await seedReports(context, juno, { uploaderId: samId, reporterId: mayaId, moderatorId: noorId });
  await uploadSeedPhoto(context, miso, { uploaderId: priyaId, imageIndex: 3, daysAgo: 6 });
  await uploadSeedPhoto(context, biscuit, {
    uploaderId: roseId,
    imageIndex: 18,
    daysAgo: 0,
    caption: 'Found a stick bigger than he is.',
  });
  await uploadSeedPhoto(context, biscuit, { uploaderId: priyaId, imageIndex: 23, daysAgo: 1 });
}
