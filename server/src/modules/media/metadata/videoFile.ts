import type { FileHandle } from 'node:fs/promises';

import { InvalidVideoError } from './boxes.ts';

const ZEROS = Buffer.alloc(256 * 1024);

// Bounds on the memory and time that one file can take. Hours of footage stay within both.
const MAX_READ_BYTES = 32_000_000;
const MAX_OPERATION_COUNT = 500_000;

/** Bounded random access to a video file. */
export interface VideoFile {
  sizeBytes: number;
  /** Bytes past the end of the file read as zeros. */
  read(start: number, byteCount: number): Promise<Buffer>;
  write(start: number, bytes: Buffer): Promise<void>;
  writeZeros(start: number, byteCount: number): Promise<void>;
}

export async function createVideoFile(handle: FileHandle): Promise<VideoFile> {
  const { size: sizeBytes } = await handle.stat();
  let operationCount = 0;
  let writtenBytes = 0;

  function countOperation(): void {
    operationCount += 1;
    if (operationCount > MAX_OPERATION_COUNT) {
      throw new InvalidVideoError(`file needs more than ${MAX_OPERATION_COUNT} reads and writes`);
    }
  }

  async function read(start: number, byteCount: number): Promise<Buffer> {
    countOperation();
    if (byteCount > MAX_READ_BYTES) {
      throw new InvalidVideoError(`index size ${byteCount} exceeds maximum ${MAX_READ_BYTES}`);
    }
    const { buffer } = await handle.read(Buffer.alloc(byteCount), 0, byteCount, start);
    return buffer;
  }

  async function write(start: number, bytes: Buffer): Promise<void> {
    countOperation();
    writtenBytes += bytes.length;
    if (writtenBytes > sizeBytes) {
      throw new InvalidVideoError('metadata samples overlap');
    }
    await handle.write(bytes, 0, bytes.length, start);
  }

  async function writeZeros(start: number, byteCount: number): Promise<void> {
    for (let offset = 0; offset < byteCount; offset += ZEROS.length) {
      await write(start + offset, ZEROS.subarray(0, byteCount - offset));
    }
  }

  return { sizeBytes, read, write, writeZeros };
}
