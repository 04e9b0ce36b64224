import { getPhotoUrl, type Photo } from '@/network/generated';
import type { PlatformServices } from '@/platform/PlatformServices';

/** Saves full-resolution copies to the phone's library. Returns false if permission is denied. */
export async function savePhotosToLibrary(
  { mediaLibrary, fileTransfer }: PlatformServices,
  photos: Photo[],
): Promise<boolean> {
  if (!(await mediaLibrary.requestSavePermission())) {
    return false;
  }
  for (const { id, takenDate } of photos) {
    const { data } = await getPhotoUrl({ path: { id }, query: { variant: 'download' } });
    const fileName = `lapful-${takenDate}-${id.slice(0, 8)}.${data.fileExtension}`;
    const file = await fileTransfer.download({ url: data.url, fileName });
    try {
      await mediaLibrary.saveFile(file);
    } finally {
      await fileTransfer.deleteFile(file.uri);
    }
  }
  return true;
}
