/** Each action sends a request, checks its outcome against the model, and updates the model. */
import { expect } from 'vitest';

import { answerReport } from '../../src/modules/moderation/answers.ts';
import {
  canReportPhoto,
  canSeeAudience,
  canSeePhoto,
  createModelUser,
  isWritable,
  PERMISSION_NAMES,
  type AlbumModel,
  type ModelPhoto,
  type ModelUser,
} from './albumModel.ts';
import {
  createJpeg,
  createOwnedAlbum,
  createTestGallery,
  createTestSeat,
  createTestUser,
  postPhoto,
  setPlan,
  type TestUser,
} from './factories.ts';
import { testContext } from './testServer.ts';
import { createVideo } from './videoFixtures.ts';

export type ModelledAlbum = Awaited<ReturnType<typeof createModelledAlbum>>;
export type AlbumUser = ModelUser & { client: TestUser; seatId?: string };

/** Random values from which an action selects its user, its target and one of two alternatives. */
interface ActionInput {
  userIndex: number;
  targetIndex: number;
  flag: boolean;
}

export async function createModelledAlbum() {
  const { owner, pet } = await createOwnedAlbum({ plan: 'member' });
  const holders: AlbumUser[] = [];
  for (const level of ['family', 'family', 'friends'] as const) {
    const { holder, seat } = await createTestSeat(owner, pet, { level });
    holders.push({ ...createModelUser(level), client: holder, seatId: seat.id });
  }
  const users: AlbumUser[] = [{ ...createModelUser('owner'), client: owner }, ...holders];
  const galleries = [
    await createTestGallery(owner, pet, { audience: 'family' }),
    await createTestGallery(owner, pet, { audience: 'everyone' }),
  ];
  const model: AlbumModel = { plan: 'member', users, galleries, photos: [], reports: [] };
  return {
    model,
    owner,
    pet,
    users,
    holders,
    moderator: await createTestUser({ isModerator: true }),
  };
}

function selectItem<Item>(items: readonly Item[], index: number) {
  return items[index % items.length];
}

function assertOutcome(response: { status: number; text: string }, isAllowed: boolean) {
  expect(String(response.status), response.text).toMatch(isAllowed ? /^2/ : /^4/);
}

function removePhotos(model: AlbumModel, isRemoved: (photo: ModelPhoto) => boolean) {
  model.photos = model.photos.filter((photo) => !isRemoved(photo));
}

async function uploadPhoto(
  { model, pet, users }: ModelledAlbum,
  { userIndex, targetIndex, flag: isVideo }: ActionInput,
) {
  const uploader = selectItem(users, userIndex)!;
  const gallery = selectItem([null, ...model.galleries], targetIndex) ?? null;
  const file = isVideo ? createVideo() : await createJpeg();
  const response = await postPhoto(uploader.client, pet, file, {
    caption: 'Zoomies',
    ...(gallery && { galleryId: gallery.id }),
  });
  assertOutcome(
    response,
    isWritable(model, uploader) &&
      uploader.permissions.contribute &&
      (!gallery || canSeeAudience(uploader, gallery.audience)) &&
      (!isVideo || model.plan === 'member'),
  );
  if (response.ok) {
    model.photos.push({
      id: response.body.id,
      uploader,
      gallery,
      audience: 'everyone',
      sizeBytes: file.length,
      isApproved: uploader.role === 'owner',
    });
  }
}

async function reviewPhoto(
  { model, owner, users }: ModelledAlbum,
  { targetIndex, flag: isApproval }: ActionInput,
) {
  const photo = selectItem(
    model.photos.filter(({ isApproved }) => !isApproved),
    targetIndex,
  );
  if (!photo) return;
  const response = await owner.post(`/photos/${photo.id}/${isApproval ? 'approve' : 'reject'}`);
  assertOutcome(response, canSeePhoto(model, users[0]!, photo));
  if (response.ok && isApproval) {
    photo.isApproved = true;
  } else if (response.ok) {
    removePhotos(model, ({ id }) => id === photo.id);
  }
}

async function reportPhoto(
  { model, users }: ModelledAlbum,
  { userIndex, targetIndex }: ActionInput,
) {
  const reporter = selectItem(users, userIndex)!;
  const photo = selectItem(model.photos, targetIndex);
  if (!photo) return;
  const response = await reporter.client
    .post(`/photos/${photo.id}/reports`)
    .send({ reason: 'other' });
  assertOutcome(response, canReportPhoto(model, reporter, photo));
  if (response.ok) {
    model.reports.push({ id: response.body.id, photo, reporter, isOpen: true });
  }
}

async function moderateReport(
  { model, moderator }: ModelledAlbum,
  { targetIndex, flag: isUpheld }: ActionInput,
) {
  const report = selectItem(
    model.reports.filter(({ isOpen }) => isOpen),
    targetIndex,
  );
  if (!report) return;
  await answerReport(testContext, moderator.id, report.id, {
    status: isUpheld ? 'upheld' : 'dismissed',
  });
  report.isOpen = false;
  if (isUpheld) {
    removePhotos(model, (photo) => photo === report.photo);
  }
}

async function deletePhoto(
  { model, users }: ModelledAlbum,
  { userIndex, targetIndex }: ActionInput,
) {
  const user = selectItem(users, userIndex)!;
  const photo = selectItem(model.photos, targetIndex);
  if (!photo) return;
  const response = await user.client.delete(`/photos/${photo.id}`);
  assertOutcome(
    response,
    canSeePhoto(model, user, photo) && (user.role === 'owner' || user === photo.uploader),
  );
  if (response.ok) {
    removePhotos(model, ({ id }) => id === photo.id);
  }
}

async function togglePermission(
  { model, owner, holders }: ModelledAlbum,
  { userIndex, targetIndex }: ActionInput,
) {
  const holder = selectItem(holders, userIndex)!;
  const name = selectItem(PERMISSION_NAMES, targetIndex)!;
  const isGranted = !holder.permissions[name];
  const response = await owner
    .patch(`/seats/${holder.seatId}`)
    .send({ permissions: { [name]: isGranted } });
  assertOutcome(response, isGranted ? isWritable(model, holder) : !holder.isRevoked);
  if (response.ok) {
    holder.permissions[name] = isGranted;
  }
}

async function toggleGalleryAudience(
  { model, owner }: ModelledAlbum,
  { targetIndex }: ActionInput,
) {
  const gallery = selectItem(model.galleries, targetIndex);
  if (!gallery) return;
  gallery.audience = gallery.audience === 'family' ? 'everyone' : 'family';
  await owner.patch(`/galleries/${gallery.id}`).send({ audience: gallery.audience }).expect(200);
}

async function deleteGallery({ model, owner }: ModelledAlbum, { targetIndex }: ActionInput) {
  const gallery = selectItem(model.galleries, targetIndex);
  if (!gallery) return;
  await owner.delete(`/galleries/${gallery.id}`).expect(204);
  model.galleries = model.galleries.filter(({ id }) => id !== gallery.id);
  for (const photo of model.photos.filter((candidate) => candidate.gallery === gallery)) {
    photo.gallery = null;
    photo.audience = gallery.audience;
  }
}

async function revokeSeat({ model, owner, holders }: ModelledAlbum, { userIndex }: ActionInput) {
  const holder = selectItem(holders, userIndex)!;
  await owner.delete(`/seats/${holder.seatId}`).expect(204);
  holder.isRevoked = true;
  removePhotos(model, ({ uploader, isApproved }) => uploader === holder && !isApproved);
}

async function togglePlan({ model, owner }: ModelledAlbum) {
  model.plan = model.plan === 'free' ? 'member' : 'free';
  await setPlan(owner, model.plan);
}

/** Irreversible actions have a low weight, so that most steps run on a populated album. */
export const WEIGHTED_ACTIONS = [
  { runAction: uploadPhoto, weight: 12 },
  { runAction: reviewPhoto, weight: 6 },
  { runAction: reportPhoto, weight: 6 },
  { runAction: togglePermission, weight: 6 },
  { runAction: moderateReport, weight: 3 },
  { runAction: deletePhoto, weight: 3 },
  { runAction: toggleGalleryAudience, weight: 2 },
  { runAction: togglePlan, weight: 2 },
  { runAction: deleteGallery, weight: 1 },
  { runAction: revokeSeat, weight: 1 },
];
