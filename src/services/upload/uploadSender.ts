import { sumMediaBytes, type ImportedMedia } from '@/domain/media/importedMedia';
import { getErrorBody, getErrorCode, isTransientError } from '@/network/errors';
import { postFile } from '@/network/fileUpload';
import {
  checkUpload,
  updatePet,
  type CreatePhotoData,
  type Photo,
  type StagedUpload,
} from '@/network/generated';
import type { FileTransfer, TransferControls } from '@/platform/FileTransfer';
import type { UploadInput } from '@/stores/uploadStore';

import { adaptLivePhotos } from './uploadCheck';

export type UploadSender = (controls: TransferControls) => Promise<void>;

/** The file may have been queued offline, and the plan or the quota may have changed since. */
async function checkMedia({ pet, media: pickedMedia }: UploadInput): Promise<ImportedMedia> {
  const [media = pickedMedia] = await adaptLivePhotos(pet.id, [pickedMedia]);
  await checkUpload({
    path: { id: pet.id },
    body: { mediaType: media.mediaType, sizeBytes: sumMediaBytes([media]) },
  });
  return media;
}

async function stageStill(
  fileTransfer: FileTransfer,
  { mediaType, still }: ImportedMedia,
  { signal }: TransferControls,
): Promise<string | undefined> {
  if (!still) {
    return undefined;
  }
  try {
    const post = { path: '/uploads', fileUri: still.uri, signal };
    return (await postFile<StagedUpload>(fileTransfer, post)).id;
  } catch (error) {
    // A video whose poster frame is refused uploads without one.
    if (mediaType === 'video' && !isTransientError(error)) {
      return undefined;
    }
    throw error;
  }
}

/** Returns a function that makes one attempt at the upload, skipping the steps already done. */
export function createUploadSender(fileTransfer: FileTransfer, input: UploadInput): UploadSender {
  const { pet, caption, galleryId, isCover } = input;
  // Checked once only: after a lost response the file already counts against the quota.
  let checkedMedia: ImportedMedia | undefined;
  let stillUploadId: string | undefined;

  async function postMedia(media: ImportedMedia, controls: TransferControls): Promise<Photo> {
    stillUploadId ??= await stageStill(fileTransfer, media, controls);
    const fields: Omit<CreatePhotoData['body'], 'file'> = {
      petId: pet.id,
      galleryId,
      caption,
      mediaType: media.mediaType,
      takenDate: media.takenDate,
      takenTime: media.takenTime,
      durationMs: media.durationMs,
      stillUploadId,
    };
    return postFile(fileTransfer, {
      ...controls,
      path: '/photos',
      fileUri: media.file.uri,
      fields,
      headers: { 'Idempotency-Key': media.id },
    });
  }

  async function sendMedia(media: ImportedMedia, controls: TransferControls): Promise<string> {
    try {
      return (await postMedia(media, controls)).id;
    } catch (error) {
      if (getErrorCode(error) === 'upload_expired') {
        stillUploadId = undefined;
        return (await postMedia(media, controls)).id;
      }
      const duplicatePhotoId = getErrorBody(error)?.details?.photoId;
      if (isCover && duplicatePhotoId) {
        return duplicatePhotoId;
      }
      throw error;
    }
  }

  return async (controls) => {
    checkedMedia ??= await checkMedia(input);
    const photoId = await sendMedia(checkedMedia, controls);
    if (isCover) {
      await updatePet({ path: { id: pet.id }, body: { coverPhotoId: photoId } });
    }
  };
}
