import { randomUUID } from 'node:crypto';

import { assertNotFutureDate } from '../../calendarDates.ts';
import type { AppContext } from '../../context.ts';
import { assertPetCapability } from '../access/capabilities.ts';
import { getPetAccess, type PetAccess } from '../access/petAccess.ts';
import { getPhotoStorageKey } from '../media/files.ts';
import { getCaptionColumns } from '../photos/captions.ts';
import { getPhotoById } from '../photos/repository.ts';
import type { Photo } from '../photos/schemas.ts';
import { commitPhoto } from './commitPhoto.ts';
import { findRetriedPhotoId, type UploadIdentity } from './duplicates.ts';
import { assertFileSize, MAX_FILE_BYTES } from './limits.ts';
import { assertMediaTypeInPlan, assertUploadAllowed } from './quota.ts';
import type { PhotoFields, UploadCheck } from './schemas.ts';
import { getStagedUpload } from './staging.ts';
import { withFileRollback } from './storeFiles.ts';
import { computeChecksum, inspectFile, type UploadedFile } from './uploadedFile.ts';
import {
  assertFieldsMatchMediaType,
  getMediaType,
  getUsageBytes,
  storeMedia,
} from './uploadedMedia.ts';

interface UploadOptions {
  idempotencyKey?: string;
  /** The start of the request: a large video can take longer than its staged poster's lifetime. */
  startedAt?: Date;
}

interface Upload {
  file: UploadedFile;
  fields: PhotoFields;
  identity: UploadIdentity;
  startedAt: Date;
}

export async function checkUpload(
  context: AppContext,
  userId: string,
  petId: string,
  { mediaType, sizeBytes, reservedBytes = 0 }: UploadCheck,
): Promise<void> {
  const access = await getPetAccess(context, userId, petId, 'upload');
  assertFileSize(sizeBytes, MAX_FILE_BYTES[mediaType]);
  await assertUploadAllowed(context.db, access, {
    mediaType,
    sizeBytes: sizeBytes + reservedBytes,
  });
}

async function ingestUpload(
  context: AppContext,
  access: PetAccess,
  { file, fields, identity, startedAt }: Upload,
): Promise<string> {
  const { db, storage, clock } = context;
  const { stillUploadId, caption = null, ...columns } = fields;
  const mediaType = getMediaType(file, fields);
  assertPetCapability(access, 'upload');
  assertMediaTypeInPlan(access, mediaType);
  assertFieldsMatchMediaType(fields, mediaType);
  assertNotFutureDate('takenDate', fields.takenDate, clock.now());
  const still = stillUploadId
    ? await getStagedUpload(db, access.userId, stillUploadId, startedAt)
    : null;
  const media = { mediaType, file, still };
  const sizeBytes = getUsageBytes(media);
  await assertUploadAllowed(db, access, { mediaType, sizeBytes });

  const id = randomUUID();
  const storageKey = getPhotoStorageKey(id);
  return withFileRollback(context, storageKey, async () => {
    const values = {
      ...columns,
      ...identity,
      ...getCaptionColumns(caption),
      ...(await storeMedia(storage, storageKey, media)),
      id,
      storageKey,
      mediaType,
      sizeBytes,
    };
    return commitPhoto(context, access.pet.ownerId, values, stillUploadId);
  });
}

/** Adds the file at `filePath` to an album. A video file is overwritten in the process. */
export async function createPhoto(
  context: AppContext,
  userId: string,
  filePath: string,
  fields: PhotoFields,
  { idempotencyKey, startedAt = context.clock.now() }: UploadOptions = {},
): Promise<Photo> {
  const access = await getPetAccess(context, userId, fields.petId);
  const file = await inspectFile(filePath);
  const checksum = await computeChecksum(filePath);
  const identity = { uploaderId: userId, petId: access.pet.id, checksum, idempotencyKey };

  let photoId = await findRetriedPhotoId(context.db, identity);
  try {
    photoId ??= await ingestUpload(context, access, { file, fields, identity, startedAt });
  } catch (error) {
    // A parallel attempt may have committed first, and used the quota or the staged still.
    photoId = await findRetriedPhotoId(context.db, identity);
    if (photoId === undefined) {
      throw error;
    }
  }
  return getPhotoById(context, access, photoId);
}
