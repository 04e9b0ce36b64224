import { randomBytes, randomUUID } from 'node:crypto';

import sharp from 'sharp';
import supertest from 'supertest';

import { setEntitlement } from '../../dev/entitlement.ts';
import { getSingleRow } from '../../src/db/database.ts';
import type { SeatLevel } from '../../src/db/schema/seats.ts';
import { users } from '../../src/db/schema/users.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import type { Gallery } from '../../src/modules/galleries/schemas.ts';
import type { Pet } from '../../src/modules/pets/schemas.ts';
import type { Photo } from '../../src/modules/photos/schemas.ts';
import type { Plan } from '../../src/modules/plans/limits.ts';
import type { Seat, SeatPermissions } from '../../src/modules/seats/schemas.ts';
import { testContext } from './testServer.ts';

type UserOptions = Partial<typeof users.$inferInsert> & { plan?: Plan };
type SeatOptions = { level?: SeatLevel; permissions?: Partial<SeatPermissions>; holder?: TestUser };

type Credentials = Record<'id' | 'email' | 'accessToken' | 'refreshToken', string>;

/** An HTTP client that is signed in as one user. */
export type TestUser = ReturnType<typeof createUserClient>;
export type SharedAlbum = Awaited<ReturnType<typeof createSharedAlbum>>;

export function createUserClient(origin: string, credentials: Credentials) {
  const { id, email, accessToken, refreshToken } = credentials;
  const agent = supertest.agent(origin).auth(accessToken, { type: 'bearer' });
  return Object.assign(agent, { id, email, accessToken, refreshToken });
}

export async function createTestUser({ plan = 'free', ...values }: UserOptions = {}) {
  const { db, config } = testContext;
  const { id, email } = await db
    .insert(users)
    .values({ email: `${randomUUID()}@example.com`, displayName: 'Maya', ...values })
    .returning()
    .then(getSingleRow);
  if (plan === 'member') {
    await setEntitlement(db, id, true);
  }
  const tokens = await createSession(testContext, db, id);
  return createUserClient(config.PUBLIC_URL, { id, email, ...tokens });
}

export async function setPlan(user: TestUser, plan: Plan) {
  await setEntitlement(testContext.db, user.id, plan === 'member');
}

/** Advances the server's clock, then renews the access tokens of `signedInUsers`. */
export async function advanceClock(seconds: number, ...signedInUsers: TestUser[]) {
  testContext.clock.advanceSeconds(seconds);
  for (const user of signedInUsers) {
    const { accessToken } = await createSession(testContext, testContext.db, user.id);
    user.auth(accessToken, { type: 'bearer' });
  }
}

export async function createTestPet(owner: TestUser, input = {}): Promise<Pet> {
  const response = await owner
    .post('/pets')
    .send({ name: 'Biscuit', species: 'dog', ...input })
    .expect(201);
  return response.body;
}

export async function createTestGallery(owner: TestUser, pet: Pet, input = {}): Promise<Gallery> {
  const response = await owner
    .post(`/pets/${pet.id}/galleries`)
    .send({ name: 'Walks', ...input })
    .expect(201);
  return response.body;
}

/** Random pixels, so that no two images are duplicates. */
export function createJpeg(width = 48, height = 32) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
}

export function postPhoto(
  uploader: TestUser,
  pet: Pet,
  file: Buffer,
  fields: Record<string, string> = {},
) {
  return uploader
    .post('/photos')
    .field({ petId: pet.id, takenDate: '2024-05-01', ...fields })
    .attach('file', file, 'photo.jpg');
}

export async function createTestPhoto(
  uploader: TestUser,
  pet: Pet,
  fields: Record<string, string> = {},
): Promise<Photo> {
  const response = await postPhoto(uploader, pet, await createJpeg(), fields).expect(201);
  return response.body;
}

export async function createApprovedContribution(
  owner: TestUser,
  contributor: TestUser,
  pet: Pet,
  fields: Record<string, string> = {},
): Promise<Photo> {
  const { id } = await createTestPhoto(contributor, pet, fields);
  const response = await owner.post(`/photos/${id}/approve`).expect(200);
  return response.body;
}

export async function createTestInvite(
  owner: TestUser,
  pet: Pet,
  level: SeatLevel = 'friends',
): Promise<Seat> {
  const response = await owner
    .post(`/pets/${pet.id}/seats`)
    .send({ displayName: 'Dog sitter', level })
    .expect(201);
  return response.body;
}

export async function createTestSeat(owner: TestUser, pet: Pet, options: SeatOptions = {}) {
  const holder = options.holder ?? (await createTestUser({ displayName: 'Priya' }));
  const seat = await createTestInvite(owner, pet, options.level);
  await holder.post(`/invites/${seat.inviteCode}/accept`).expect(200);
  if (options.permissions) {
    await owner.patch(`/seats/${seat.id}`).send({ permissions: options.permissions }).expect(200);
  }
  return { holder, seat };
}

export async function createOwnedAlbum(ownerOptions: UserOptions = {}) {
  const owner = await createTestUser(ownerOptions);
  return { owner, pet: await createTestPet(owner) };
}

/** An owner's album with one approved photo and one active seat, at Friends level by default. */
export async function createSharedAlbum({
  plan,
  ...seatOptions
}: SeatOptions & { plan?: Plan } = {}) {
  const { owner, pet } = await createOwnedAlbum({ plan });
  const photo = await createTestPhoto(owner, pet);
  return { owner, pet, photo, ...(await createTestSeat(owner, pet, seatOptions)) };
}

export async function getSignedUrl(
  viewer: TestUser,
  photoId: string,
  variant = 'display',
): Promise<string> {
  const response = await viewer.get(`/photos/${photoId}/url`).query({ variant }).expect(200);
  return response.body.url;
}

export async function listPhotoIds(viewer: TestUser, pet: Pet, query = {}): Promise<string[]> {
  const response = await viewer.get(`/pets/${pet.id}/photos`).query(query).expect(200);
  return response.body.items.map((photo: Photo) => photo.id);
}
