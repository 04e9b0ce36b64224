import { describe, expect, it } from 'vitest';

import { apiOperations, sendOperation, type ApiOperation } from './support/apiOperations.ts';
import { createTestPet, createTestSeat, createTestUser } from './support/factories.ts';
import { createSampleAlbum, createSampleInput } from './support/sampleRequests.ts';
import { anonymous } from './support/testServer.ts';

const CALLER_NAMES = [
  'owner',
  'family',
  'friends',
  'revoked',
  'otherPetHolder',
  'unrelatedUser',
  'anonymous',
] as const;

/** The expected status for each of `CALLER_NAMES`, then the operation. */
const ACCESS_TABLE = [
  // The caller's own account
  [200, 200, 200, 200, 200, 200, 401, 'getAccount'],
  [200, 200, 200, 200, 200, 200, 401, 'updateAccount'],
  [204, 204, 204, 204, 204, 204, 401, 'deleteAccount'],
  [204, 204, 204, 204, 204, 204, 401, 'deleteSession'],
  [204, 204, 204, 204, 204, 204, 401, 'deleteAllSessions'],
  [200, 200, 200, 200, 200, 200, 401, 'listPasskeys'],
  [200, 200, 200, 200, 200, 200, 401, 'createPasskeyRegistrationOptions'],
  [200, 200, 200, 200, 200, 200, 401, 'getPlanTable'],
  [200, 200, 200, 200, 200, 200, 401, 'getEntitlement'],
  [200, 200, 200, 200, 200, 200, 401, 'verifyPurchase'],
  [200, 200, 200, 200, 200, 200, 401, 'listKeepGroups'],
  [204, 204, 204, 204, 204, 204, 401, 'saveKeepSelection'],
  [204, 204, 204, 204, 204, 204, 401, 'savePushToken'],
  [200, 200, 200, 200, 200, 200, 401, 'getPushPreferences'],
  [200, 200, 200, 200, 200, 200, 401, 'updatePushPreferences'],
  [200, 200, 200, 200, 200, 200, 401, 'listNotifications'],
  [200, 200, 200, 200, 200, 200, 401, 'getUnreadCount'],
  [204, 204, 204, 204, 204, 204, 401, 'markAllNotificationsRead'],
  [200, 200, 200, 200, 200, 200, 401, 'listExports'],
  [201, 201, 201, 201, 201, 201, 401, 'createExport'],
  [200, 200, 200, 200, 200, 200, 401, 'listBlocks'],
  [200, 200, 200, 200, 200, 200, 401, 'listReports'],
  [200, 200, 200, 200, 200, 200, 401, 'listPets'],
  [201, 201, 201, 201, 201, 201, 401, 'createPet'],
  [201, 201, 201, 201, 201, 201, 401, 'stageUpload'],

  // A resource of the owner's account
  [201, 401, 401, 401, 401, 401, 401, 'registerPasskey'],
  [204, 404, 404, 404, 404, 404, 401, 'deletePasskey'],
  [204, 404, 404, 404, 404, 404, 401, 'markNotificationRead'],
  [200, 404, 404, 404, 404, 404, 401, 'getExport'],
  [204, 404, 404, 404, 404, 404, 401, 'deleteBlock'],

  // The owner's album
  [200, 200, 200, 403, 404, 404, 401, 'getPet'],
  [200, 403, 403, 403, 404, 404, 401, 'updatePet'],
  [204, 403, 403, 403, 404, 404, 401, 'deletePet'],
  [200, 200, 200, 403, 404, 404, 401, 'listPhotos'],
  [200, 200, 200, 403, 404, 404, 401, 'listMonths'],
  [200, 200, 200, 403, 404, 404, 401, 'listUploaders'],
  [200, 403, 403, 403, 404, 404, 401, 'listViewers'],
  [200, 200, 200, 403, 404, 404, 401, 'getMemory'],
  [204, 204, 204, 403, 404, 404, 401, 'dismissMemory'],
  [204, 204, 204, 403, 404, 404, 401, 'recordVisit'],
  [200, 200, 200, 403, 404, 404, 401, 'listGalleries'],
  [201, 403, 403, 403, 404, 404, 401, 'createGallery'],
  [200, 403, 403, 403, 404, 404, 401, 'updateGallery'],
  [204, 403, 403, 403, 404, 404, 401, 'reorderGalleries'],
  [204, 403, 403, 403, 404, 404, 401, 'deleteGallery'],
  [204, 204, 204, 403, 404, 404, 401, 'checkUpload'],
  [201, 201, 201, 403, 404, 404, 401, 'createPhoto'],

  // The owner's photo
  [200, 200, 200, 403, 404, 404, 401, 'getPhoto'],
  [200, 200, 200, 403, 404, 404, 401, 'getPhotoUrl'],
  [200, 403, 403, 403, 404, 404, 401, 'updatePhoto'],
  [204, 403, 403, 403, 404, 404, 401, 'updatePhotos'],
  [204, 403, 403, 403, 404, 404, 401, 'deletePhoto'],
  [204, 403, 403, 403, 404, 404, 401, 'deletePhotos'],
  [403, 201, 201, 403, 404, 404, 401, 'createReport'],

  // The Family holder's pending contribution
  [200, 403, 404, 403, 404, 404, 401, 'approvePhoto'],
  [204, 403, 404, 403, 404, 404, 401, 'rejectPhoto'],
  [200, 403, 403, 403, 404, 404, 401, 'approvePhotos'],
  [200, 403, 403, 403, 404, 404, 401, 'rejectPhotos'],

  // The album's seats
  [200, 403, 403, 403, 404, 404, 401, 'listSeats'],
  [201, 403, 403, 403, 404, 404, 401, 'createSeat'],
  [200, 403, 403, 403, 404, 404, 401, 'updateSeat'],
  [200, 403, 403, 403, 404, 404, 401, 'renewInvite'],
  [204, 403, 403, 403, 404, 404, 401, 'revokeSeat'],
  [201, 403, 403, 403, 404, 404, 401, 'createBlock'],
  [403, 204, 204, 403, 404, 404, 401, 'leaveAlbum'],

  // An open invite to the album
  [409, 409, 409, 200, 200, 200, 401, 'getInvite'],
  [409, 409, 409, 200, 200, 200, 401, 'acceptInvite'],
  [409, 204, 204, 204, 204, 204, 401, 'declineInvite'],
] as const;

const SINGLE_USE_OPERATION_IDS = ['acceptInvite', 'declineInvite', 'registerPasskey'];
/** These, like every DELETE, change what the callers can access. */
const ACCESS_CHANGING_OPERATION_IDS = [
  'acceptInvite',
  'createBlock',
  'createReport',
  'declineInvite',
  'deletePhotos',
  'leaveAlbum',
  'updateSeat',
];

async function createAlbumWithCallers() {
  const album = await createSampleAlbum();
  const { owner, pet } = album;
  const [friendsAccess, revokedAccess, otherPetAccess] = await Promise.all([
    createTestSeat(owner, pet),
    createTestSeat(owner, pet, { level: 'family' }),
    createTestSeat(owner, await createTestPet(owner), { level: 'family' }),
  ]);
  await owner.delete(`/seats/${revokedAccess.seat.id}`).expect(204);
  const callers = {
    owner,
    family: album.holder,
    friends: friendsAccess.holder,
    revoked: revokedAccess.holder,
    otherPetHolder: otherPetAccess.holder,
    unrelatedUser: await createTestUser(),
    anonymous,
  };
  return { album, callers };
}

const sharedAlbum = await createAlbumWithCallers();

/** The owner goes last, so that nothing is deleted before the other callers have tried. */
async function getStatusesByCaller(operation: ApiOperation) {
  const { method, operationId } = operation;
  const changesAccess = method === 'delete' || ACCESS_CHANGING_OPERATION_IDS.includes(operationId);
  const { album, callers } = changesAccess ? await createAlbumWithCallers() : sharedAlbum;
  let input = await createSampleInput(operation, album);
  const statuses: Record<string, number> = {};
  for (const callerName of CALLER_NAMES.toReversed()) {
    const { status } = await sendOperation(callers[callerName], operation, input);
    statuses[callerName] = status;
    // A 409 leaves the invite open.
    if (SINGLE_USE_OPERATION_IDS.includes(operationId) && status !== 409) {
      input = await createSampleInput(operation, album);
    }
  }
  return statuses;
}

describe.each(apiOperations.filter(({ isPublic }) => !isPublic))('$operationId', (operation) => {
  it('gives each caller the status in its row of the access table', async () => {
    const row = ACCESS_TABLE.find((cells) => cells.at(-1) === operation.operationId);
    expect(row, 'row in ACCESS_TABLE').toBeDefined();

    const actualStatuses = await getStatusesByCaller(operation);

    expect(actualStatuses).toEqual(
      Object.fromEntries(CALLER_NAMES.map((callerName, index) => [callerName, row![index]])),
    );
  });
});

it('has no row for an operation that is public or removed', () => {
  const unmatchedRows = ACCESS_TABLE.filter(
    (cells) =>
      !apiOperations.some(({ operationId, isPublic }) => operationId === cells.at(-1) && !isPublic),
  );

  expect(unmatchedRows).toEqual([]);
});
