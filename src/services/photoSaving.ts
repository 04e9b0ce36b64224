import { getPhotoUrl, type Photo } from '@/network/generated';
import type { PlatformServices } from '@/platform/PlatformServices';

/** Saves a full-resolution copy to the phone's library, which needs the save permission. */
export async function savePhotoToLibrary(
  { mediaLibrary, fileTransfer }: PlatformServices,
  { id, takenDate }: Photo,
): Promise<void> {
  const { data } = await getPhotoUrl({ path: { id }, query: { variant: 'download' } });
  const fileName = `lapful-${takenDate}-${id.slice(0, 8)}.${data.fileExtension}`;
  const file = await fileTransfer.download({ url: data.url, fileName });
  try {
    await mediaLibrary.saveFile(file);
  } finally {
    await fileTransfer.deleteFile(file.uri);
  }
}
