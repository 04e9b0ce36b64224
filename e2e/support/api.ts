/** Arranges test data through the real API, with the app's generated client. */
import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import axios from 'axios';
import sharp from 'sharp';

import {
  acceptInvite,
  createGallery,
  createPet,
  createPhoto,
  createSeat,
  listPets,
  type CreatePhotoData,
  type GalleryInput,
  type Pet,
  type PetInput,
  type SeatInput,
  type TokenPair,
} from '@/network/generated';
import { createClient } from '@/network/generated/client';

import { API_URL } from './urls';

/** Both have the maximum length of 40 characters. */
export const LONG_PERSON_NAME = 'Great-aunt Wilhelmina Featherstonehaughs';
export const LONG_PET_NAME = 'Sir Bartholomew Whiskerington the Second';

export const devApi = axios.create({ baseURL: `${API_URL}/dev` });

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export function createRandomEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Starts a session for `email`, and creates the account if it is new. */
export async function createTestUser({
  email = createRandomEmail(),
  displayName = 'Maya',
  isMember = false,
} = {}) {
  const { data: tokens } = await devApi.post<TokenPair>('/sessions', { email, displayName });
  if (isMember) {
    await devApi.put('/entitlement', { email, active: true });
  }
  const client = createClient({ baseURL: API_URL, auth: tokens.accessToken, throwOnError: true });
  return { email, displayName, tokens, client };
}

/** Maya's seeded album. Tests that use it must leave it unchanged. */
export async function getSeededAlbum(email = 'maya@example.com') {
  const user = await createTestUser({ email });
  const { data } = await listPets({ client: user.client });
  return { user, pet: data.items.find(({ name }) => name === 'Biscuit')! };
}

export async function createTestPet({ client }: TestUser, input: Partial<PetInput> = {}) {
  return (await createPet({ client, body: { name: 'Biscuit', species: 'dog', ...input } })).data;
}

export async function createTestGallery({ client }: TestUser, pet: Pet, body: GalleryInput) {
  return (await createGallery({ client, path: { id: pet.id }, body })).data;
}

/** One of the project's illustrations. Random bytes after its end make it unique and set its size. */
export async function createJpeg(sizeBytes = 100_000) {
  const image = await sharp('assets/illustrations/dog.png').resize(600).jpeg().toBuffer();
  return Buffer.concat([image, randomBytes(sizeBytes - image.length)]);
}

export async function createTestPhoto(
  { client }: TestUser,
  pet: Pet,
  fields: Partial<CreatePhotoData['body']> = {},
) {
  const body = {
    petId: pet.id,
    takenDate: '2026-05-01',
    file: new Blob([await createJpeg()]),
    ...fields,
  };
  return (await createPhoto({ client, body })).data;
}

export async function createTestVideo(uploader: TestUser, pet: Pet) {
  const file = new Blob([await readFile('server/dev/seed/clip.mp4')]);
  return createTestPhoto(uploader, pet, { file, mediaType: 'video' });
}

export async function createTestInvite(
  { client }: TestUser,
  pet: Pet,
  input: Partial<SeatInput> = {},
) {
  const body: SeatInput = { displayName: 'Priya', level: 'friends', ...input };
  return (await createSeat({ client, path: { id: pet.id }, body })).data;
}

export async function createTestSeat(owner: TestUser, pet: Pet, input: Partial<SeatInput> = {}) {
  const seat = await createTestInvite(owner, pet, input);
  const holder = await createTestUser({ displayName: seat.displayName });
  await acceptInvite({ client: holder.client, path: { code: seat.inviteCode } });
  return { holder, seat };
}

export async function createOwnedAlbum({ isMember = false } = {}) {
  const owner = await createTestUser({ isMember });
  return { owner, pet: await createTestPet(owner) };
}

/** A free owner's album with one photo, captioned "First swim", and one active seat. */
export async function createSharedAlbum(seatInput: Partial<SeatInput> = {}) {
  const { owner, pet } = await createOwnedAlbum();
  const photo = await createTestPhoto(owner, pet, { caption: 'First swim' });
  return { owner, pet, photo, ...(await createTestSeat(owner, pet, seatInput)) };
}
