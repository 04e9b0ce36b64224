import type { ByteSource } from '@/domain/media/bytes';

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
  };
}
