import { removeLiveClip, sumMediaBytes, type ImportedMedia } from '@/domain/media/importedMedia';
import { getErrorCode, isTransientError } from '@/network/errors';
import { checkUpload, type Pet, type UploadCheck } from '@/network/generated';
import { sumQueuedBytes, useUploadStore } from '@/stores/uploadStore';

export interface CheckedMedia {
  media: ImportedMedia;
  /** The server's error, if the file failed its upload check. */
  refusal?: unknown;
}

/** Resolves to the server's refusal, if any. Rejects on a network error or a 5xx status. */
async function getRefusal(petId: string, body: UploadCheck): Promise<unknown> {
  try {
    await checkUpload({ path: { id: petId }, body });
    return undefined;
  } catch (error) {
    if (isTransientError(error)) {
      throw error;
    }
    return error;
  }
}

/** Checks `media` as if `otherMedia` and everything in the upload queue were already stored. */
function getMediaRefusal(
  pet: Pet,
  media: ImportedMedia,
  otherMedia: ImportedMedia[],
): Promise<unknown> {
  const queuedBytes = sumQueuedBytes(useUploadStore.getState().uploads, pet);
  return getRefusal(pet.id, {
    mediaType: media.mediaType,
    sizeBytes: sumMediaBytes([media]),
    reservedBytes: sumMediaBytes(otherMedia) + queuedBytes,
  });
}

/** Reduces live photos to stills if the album's plan excludes video. */
export async function adaptLivePhotos(
  petId: string,
  batch: ImportedMedia[],
): Promise<ImportedMedia[]> {
  if (!batch.some(({ mediaType }) => mediaType === 'live')) {
    return batch;
  }
  const refusal = await getRefusal(petId, { mediaType: 'live', sizeBytes: 0 });
  return getErrorCode(refusal) === 'media_type_not_in_plan' ? batch.map(removeLiveClip) : batch;
}

/** Checks only the largest file of each `mediaType`, so it sends three requests at most. */
async function isBatchAccepted(pet: Pet, batch: ImportedMedia[]): Promise<boolean> {
  const ascendingBatch = [...batch].sort((a, b) => sumMediaBytes([a]) - sumMediaBytes([b]));
  const largestByType = new Map(ascendingBatch.map((media) => [media.mediaType, media]));
  const refusals = await Promise.all(
    [...largestByType.values()].map((media) => {
      const otherMedia = batch.filter(({ id }) => id !== media.id);
      return getMediaRefusal(pet, media, otherMedia);
    }),
  );
  return !refusals.some(Boolean);
}

/** A refusal also holds for any later file of the same type that is at least as large. */
function findImpliedRefusal(results: CheckedMedia[], laterMedia: ImportedMedia): unknown {
  return results.find(
    ({ media, refusal }) =>
      refusal &&
      media.mediaType === laterMedia.mediaType &&
      sumMediaBytes([media]) <= sumMediaBytes([laterMedia]),
  )?.refusal;
}

export function listAcceptedMedia(results: CheckedMedia[]): ImportedMedia[] {
  return results.filter(({ refusal }) => !refusal).map(({ media }) => media);
}

/** Checks each file against the plan and the quota. A refused file reserves no bytes. */
export async function checkBatch(pet: Pet, pickedBatch: ImportedMedia[]): Promise<CheckedMedia[]> {
  const batch = await adaptLivePhotos(pet.id, pickedBatch);
  if (await isBatchAccepted(pet, batch)) {
    return batch.map((media) => ({ media }));
  }
  const results: CheckedMedia[] = [];
  for (const media of batch) {
    const refusal =
      findImpliedRefusal(results, media) ??
      (await getMediaRefusal(pet, media, listAcceptedMedia(results)));
    results.push({ media, refusal });
  }
  return results;
}
