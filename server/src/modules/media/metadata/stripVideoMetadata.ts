import { open } from 'node:fs/promises';

import { ApiError } from '../../../http/errors.ts';
import {
  BOX_HEADER_BYTES,
  BOX_TYPE_OFFSET,
  eraseMetadataBoxes,
  FREE_BOX_TYPE,
  InvalidVideoError,
  isBoxComplete,
  LARGE_BOX_HEADER_BYTES,
  parseBoxHeader,
  type Box,
  type BoxHeader,
} from './boxes.ts';
import { readFragmentRuns } from './fragments.ts';
import { readChunkRuns, readTracks, type SampleRun, type Track } from './tracks.ts';
import { createVideoFile, type VideoFile } from './videoFile.ts';

const PLAYBACK_TOP_LEVEL_TYPES = ['ftyp', 'styp', 'moov', 'moof', 'mdat', 'sidx', 'mfra'];
const VIDEO_HANDLER_TYPE = 'vide';
const AUDIO_HANDLER_TYPE = 'soun';

interface TopLevelBox extends BoxHeader {
  start: number;
}

/** Overwrites appended bytes that form no box, such as a vendor's trailer, with one `free` box. */
async function eraseTrailer(file: VideoFile, start: number): Promise<void> {
  const trailerBytes = file.sizeBytes - start;
  const header = Buffer.alloc(BOX_HEADER_BYTES);
  header.writeUInt32BE(trailerBytes);
  header.write(FREE_BOX_TYPE, BOX_TYPE_OFFSET);
  await file.write(start, header.subarray(0, trailerBytes));
  await file.writeZeros(start + BOX_HEADER_BYTES, trailerBytes - BOX_HEADER_BYTES);
}

async function eraseBox(
  file: VideoFile,
  { start, headerBytes, sizeBytes }: TopLevelBox,
): Promise<void> {
  await file.write(start + BOX_TYPE_OFFSET, Buffer.from(FREE_BOX_TYPE));
  await file.writeZeros(start + headerBytes, sizeBytes - headerBytes);
}

/** Erases the metadata boxes within a `moov` or `moof` box, and returns that box. */
async function stripIndexBox(
  file: VideoFile,
  { type, start, headerBytes, sizeBytes }: TopLevelBox,
): Promise<Box> {
  const bytes = await file.read(start, sizeBytes);
  const box = { type, header: bytes.subarray(0, headerBytes), body: bytes.subarray(headerBytes) };
  eraseMetadataBoxes(box);
  await file.write(start, bytes);
  return box;
}

/** Zeroes every sample that is neither picture nor sound. Returns the size of the picture samples. */
async function eraseMetadataSamples(file: VideoFile, runs: Iterable<SampleRun>): Promise<number> {
  let pictureBytes = 0;
  for (const { track, start, sizeBytes } of runs) {
    if (start < 0 || start + sizeBytes > file.sizeBytes) {
      throw new InvalidVideoError(`track ${track.id} has samples outside the file`);
    }
    if (track.handlerType === VIDEO_HANDLER_TYPE) {
      pictureBytes += sizeBytes;
    } else if (track.handlerType !== AUDIO_HANDLER_TYPE) {
      await file.writeZeros(start, sizeBytes);
    }
  }
  return pictureBytes;
}

async function* readTopLevelBoxes(file: VideoFile): AsyncGenerator<TopLevelBox> {
  let start = 0;
  while (start < file.sizeBytes) {
    const remainingBytes = file.sizeBytes - start;
    const header = parseBoxHeader(await file.read(start, LARGE_BOX_HEADER_BYTES), remainingBytes);
    if (!isBoxComplete(header, remainingBytes)) {
      if (PLAYBACK_TOP_LEVEL_TYPES.includes(header.type)) {
        throw new InvalidVideoError(`${header.type} box is truncated`);
      }
      return;
    }
    yield { ...header, start };
    start += header.sizeBytes;
  }
}

async function stripFile(file: VideoFile): Promise<void> {
  let tracks: Track[] | undefined;
  let pictureBytes = 0;
  let lastBoxEnd = 0;
  for await (const box of readTopLevelBoxes(file)) {
    if (box.type === 'moov' && !tracks) {
      tracks = readTracks(await stripIndexBox(file, box));
      for (const track of tracks) {
        pictureBytes += await eraseMetadataSamples(file, readChunkRuns(track));
      }
    } else if (box.type === 'moof') {
      const runs = readFragmentRuns(await stripIndexBox(file, box), box.start, tracks ?? []);
      pictureBytes += await eraseMetadataSamples(file, runs);
    } else if (box.type === 'moov' || !PLAYBACK_TOP_LEVEL_TYPES.includes(box.type)) {
      // Players read only the first moov box.
      await eraseBox(file, box);
    }
    lastBoxEnd = box.start + box.sizeBytes;
  }
  if (pictureBytes === 0) {
    throw new InvalidVideoError('file has no video samples');
  }
  await eraseTrailer(file, lastBoxEnd);
}

/**
 * Validates the structure of an MP4 or MOV file and erases its metadata in place. Every byte keeps
 * its offset, so the sample tables stay valid and nothing is re-encoded.
 */
export async function stripVideoMetadata(filePath: string): Promise<void> {
  const handle = await open(filePath, 'r+');
  try {
    await stripFile(await createVideoFile(handle));
  } catch (error) {
    // A Buffer throws RangeError when a box is shorter than the fields that it declares.
    if (error instanceof InvalidVideoError || error instanceof RangeError) {
      throw new ApiError('invalid_media', `video is malformed: ${error.message}`);
    }
    throw error;
  } finally {
    await handle.close();
  }
}
