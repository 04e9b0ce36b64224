import { randomUUID } from 'expo-crypto';

import { detectFileFormat, type ImageFormat } from '@/domain/media/fileFormat';
import { readImageCaptureTime } from '@/domain/media/imageMetadata';
import type { ImportedMedia, MediaFile } from '@/domain/media/importedMedia';
import { readMovieMetadata } from '@/domain/media/movieMetadata';
import type { PickedAsset } from '@/platform/MediaPicker';
import type { PlatformServices } from '@/platform/PlatformServices';
import { deleteTemporaryFiles } from '@/services/temporaryFiles';

type ImportServices = Pick<PlatformServices, 'fileTransfer' | 'mediaConverter'>;
type MediaContent = Omit<ImportedMedia, 'id' | 'temporaryUris'>;

async function getMediaFile({ fileTransfer }: ImportServices, uri: string): Promise<MediaFile> {
  const { sizeBytes } = await fileTransfer.openFile(uri);
  return { uri, sizeBytes };
}

async function readImage(
  services: ImportServices,
  uri: string,
  format: ImageFormat,
): Promise<MediaContent> {
  const { fileTransfer, mediaConverter } = services;
  // Conversion drops the metadata, so the date comes from the picked file.
  const captureTime = await readImageCaptureTime(await fileTransfer.openFile(uri), format);
  const jpegUri = format === 'jpeg' ? uri : await mediaConverter.convertToJpeg(uri);
  return { mediaType: 'jpg', file: await getMediaFile(services, jpegUri), ...captureTime };
}

async function readVideo({ fileTransfer }: ImportServices, uri: string): Promise<MediaContent> {
  const source = await fileTransfer.openFile(uri);
  const file = { uri, sizeBytes: source.sizeBytes };
  return { mediaType: 'video', file, ...(await readMovieMetadata(source)) };
}

async function createPoster(services: ImportServices, uri: string): Promise<MediaFile | undefined> {
  try {
    return await getMediaFile(services, await services.mediaConverter.createPosterFrame(uri));
  } catch {
    // The video still uploads, and the album shows a placeholder for it.
    return undefined;
  }
}

async function readAsset(
  services: ImportServices,
  { uri, liveClipUri }: PickedAsset,
): Promise<MediaContent> {
  const format = await detectFileFormat(await services.fileTransfer.openFile(uri));
  if (!format) {
    throw new Error(`file ${uri} has no supported signature`);
  }
  if (format === 'movie') {
    return { ...(await readVideo(services, uri)), still: await createPoster(services, uri) };
  }
  if (!liveClipUri) {
    return readImage(services, uri, format);
  }
  const { file, durationMs } = await readVideo(services, liveClipUri);
  const image = await readImage(services, uri, format);
  return { ...image, mediaType: 'live', file, still: image.file, durationMs };
}

export function listAssetUris({ uri, liveClipUri }: PickedAsset): string[] {
  return liveClipUri ? [uri, liveClipUri] : [uri];
}

/** Resolves to null, and deletes the asset's files, if it is unsupported or unreadable. */
export async function importAsset(
  services: ImportServices,
  asset: PickedAsset,
): Promise<ImportedMedia | null> {
  const pickedUris = listAssetUris(asset);
  try {
    const content = await readAsset(services, asset);
    const previewFile = content.still ?? content.file;
    const temporaryUris = [...new Set([...pickedUris, previewFile.uri])];
    return { ...content, id: randomUUID(), temporaryUris };
  } catch {
    deleteTemporaryFiles(services.fileTransfer, pickedUris);
    return null;
  }
}
