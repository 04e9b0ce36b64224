import type { ImportedMedia } from '@/domain/media/importedMedia';
import type { ErrorBody, ErrorCode } from '@/network/generated';

import { createByteSource } from './fakeFiles';
import { createFakeServices } from './fakeServices';
import { onRoute } from './mockApi';

const CONVERTED_FILE = Buffer.alloc(500);

/** Services whose picker returns `filesByUri`. Any other URI is a converted file of 500 bytes. */
export function createPickerServices(filesByUri: Record<string, Buffer>) {
  const services = createFakeServices();
  services.mediaPicker.pickAssets.mockResolvedValue(
    Object.keys(filesByUri).map((uri) => ({ uri })),
  );
  services.fileTransfer.openFile.mockImplementation(async (uri) =>
    createByteSource(filesByUri[uri] ?? CONVERTED_FILE),
  );
  return services;
}

export function createTestMedia(id: string, sizeBytes = 1000): ImportedMedia {
  const uri = `${id}.jpg`;
  return {
    id,
    mediaType: 'jpg',
    file: { uri, sizeBytes },
    takenDate: '2023-04-21',
    temporaryUris: [uri],
  };
}

export function createTestClip(id: string, mediaType: 'live' | 'video'): ImportedMedia {
  const image = createTestMedia(id);
  return { ...image, mediaType, file: { uri: `${id}.mov`, sizeBytes: 4000 }, still: image.file };
}

export function createUploadResponse(id: string) {
  return { status: 201, body: JSON.stringify({ id }) };
}

export function createUploadError(status: number, code: ErrorCode, details?: ErrorBody['details']) {
  return { status, body: JSON.stringify({ code, message: code, details }) };
}

export function mockUploadChecks({ freeBytes = Infinity, allowsVideo = true } = {}) {
  onRoute('POST /pets/biscuit/upload-checks').reply(({ data }) => {
    const { mediaType, sizeBytes, reservedBytes = 0 } = JSON.parse(data);
    if (mediaType !== 'jpg' && !allowsVideo) {
      return [402, { code: 'media_type_not_in_plan' }];
    }
    return sizeBytes + reservedBytes > freeBytes ? [413, { code: 'quota_exceeded' }] : [204];
  });
}
