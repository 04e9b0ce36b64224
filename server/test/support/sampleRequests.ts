/** One resource of every kind, all belonging to one owner, and a valid input for every operation. */
import { createFakeReceipt } from '../../dev/fakeStoreVerifier.ts';
import { getSingleRow } from '../../src/db/database.ts';
import { blocks } from '../../src/db/schema/blocks.ts';
import type { ApiOperation, RequestInput } from './apiOperations.ts';
import { startExport } from './exports.ts';
import {
  createSharedAlbum,
  createTestGallery,
  createTestInvite,
  createTestPhoto,
  createTestUser,
} from './factories.ts';
import { listInbox } from './inbox.ts';
import {
  createSoftwareAuthenticator,
  createTestPasskey,
  requestRegistrationChallenge,
} from './softwareAuthenticator.ts';
import { testContext } from './testServer.ts';

type SampleAlbum = Awaited<ReturnType<typeof createSampleAlbum>>;
type SampleFactory<Result> = (album: SampleAlbum) => Result | Promise<Result>;

/** A member's album with one photo. `holder` has a Family seat. */
export function createSampleAlbum() {
  return createSharedAlbum({ plan: 'member', level: 'family' });
}

async function createContribution({ holder, pet }: SampleAlbum) {
  return { id: (await createTestPhoto(holder, pet)).id };
}

async function createBlock({ owner }: SampleAlbum) {
  const values = { blockerId: owner.id, blockedUserId: (await createTestUser()).id };
  return testContext.db
    .insert(blocks)
    .values(values)
    .returning({ id: blocks.id })
    .then(getSingleRow);
}

/** By the first segment of the path. */
const PATH_PARAMETERS: Record<string, SampleFactory<RequestInput['path']>> = {
  blocks: createBlock,
  exports: async ({ owner }) => ({ id: await startExport(owner) }),
  galleries: async ({ owner, pet }) => ({ id: (await createTestGallery(owner, pet)).id }),
  invites: async ({ owner, pet }) => ({ code: (await createTestInvite(owner, pet)).inviteCode }),
  notifications: async ({ owner }) => ({ id: getSingleRow(await listInbox(owner)).id }),
  passkeys: async ({ owner }) => ({ id: (await createTestPasskey(owner)).passkey.id }),
  pets: ({ pet }) => ({ id: pet.id }),
  photos: ({ photo }) => ({ id: photo.id }),
  seats: ({ seat }) => ({ id: seat.id }),
};

/** By operation id, for the operations that need more than those path parameters. */
const INPUTS: Record<string, SampleFactory<RequestInput>> = {
  approvePhoto: async (album) => ({ path: await createContribution(album) }),
  approvePhotos: async (album) => ({ body: { photoIds: [(await createContribution(album)).id] } }),
  checkUpload: () => ({ body: { mediaType: 'jpg', sizeBytes: 1000 } }),
  createBlock: ({ seat }) => ({ body: { seatId: seat.id } }),
  createGallery: () => ({ body: { name: 'Naps' } }),
  createPet: () => ({ body: { name: 'Miso', species: 'cat' } }),
  createPhoto: ({ pet }) => ({ body: { petId: pet.id, takenDate: '2024-05-01' } }),
  createReport: () => ({ body: { reason: 'other' } }),
  createSeat: () => ({ body: { displayName: 'Rose', level: 'friends' } }),
  deletePhotos: ({ photo }) => ({ body: { photoIds: [photo.id] } }),
  dismissMemory: () => ({ query: { date: '2025-05-01' } }),
  getMemory: () => ({ query: { date: '2025-05-01' } }),
  registerPasskey: async ({ owner }) => ({
    body: createSoftwareAuthenticator().createRegistration(
      await requestRegistrationChallenge(owner),
    ),
  }),
  rejectPhoto: async (album) => ({ path: await createContribution(album) }),
  rejectPhotos: async (album) => ({ body: { photoIds: [(await createContribution(album)).id] } }),
  renewInvite: async ({ owner, pet }) => ({
    path: { id: (await createTestInvite(owner, pet)).id },
  }),
  reorderGalleries: async ({ owner, pet }) => ({
    body: { galleryIds: [(await createTestGallery(owner, pet)).id] },
  }),
  saveKeepSelection: ({ pet }) => ({ body: { pets: [pet.id] } }),
  savePushToken: () => ({ body: { platform: 'ios', token: 'token' } }),
  updateAccount: () => ({ body: { displayName: 'Rose' } }),
  updateGallery: () => ({ body: { name: 'Naps' } }),
  updatePet: () => ({ body: { name: 'Miso' } }),
  updatePhoto: () => ({ body: { caption: 'Zoomies' } }),
  updatePhotos: ({ photo }) => ({
    body: { photoIds: [photo.id], update: { takenDate: '2024-06-01' } },
  }),
  updatePushPreferences: () => ({ body: { newPhotos: false } }),
  updateSeat: () => ({ body: { permissions: { download: false } } }),
  verifyCode: ({ owner }) => ({ body: { email: owner.email, code: '000000' } }),
  verifyPasskey: async ({ owner }) => ({
    body: (await createTestPasskey(owner)).authenticator.createAssertion('challenge'),
  }),
  verifyPurchase: () => ({
    body: { store: 'apple', receipt: createFakeReceipt(new Date()), allowsTransfer: true },
  }),
};

export async function createSampleInput(
  { operationId, pathTemplate }: ApiOperation,
  album: SampleAlbum,
): Promise<RequestInput> {
  const [, resourceName = ''] = /^\/(\w+)\/{/.exec(pathTemplate) ?? [];
  return {
    path: await PATH_PARAMETERS[resourceName]?.(album),
    ...(await INPUTS[operationId]?.(album)),
  };
}
