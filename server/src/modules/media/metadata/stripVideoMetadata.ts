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
import { eraseGaps, eraseMetadataSamples, type ByteRange } from './mediaData.ts';
import {
  readChunkRuns,
  readTracks,
  VIDEO_HANDLER_TYPE,
  type SampleRun,
  type Track,
} from './tracks.ts';
import { createVideoFile, type VideoFile } from './videoFile.ts';

const PLAYBACK_TOP_LEVEL_TYPES = ['ftyp', 'styp', 'moov', 'moof', 'mdat', 'sidx', 'mfra'];
// A bound on memory. Two hours of footage with one chunk per frame stay within it.
const MAX_RUN_COUNT = 1_000_000;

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

function appendRuns(runs: SampleRun[], newRuns: Iterable<SampleRun>): void {
  for (const run of newRuns) {
    if (runs.length === MAX_RUN_COUNT) {
      throw new InvalidVideoError(`file has more than ${MAX_RUN_COUNT} chunks`);
    }
    runs.push(run);
  }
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
  const runs: SampleRun[] = [];
  /** Everything but the bodies of the `mdat` boxes. */
  const boxRanges: ByteRange[] = [];
  let lastBoxEnd = 0;
  for await (const box of readTopLevelBoxes(file)) {
    const { type, start, headerBytes, sizeBytes } = box;
    if (type === 'moov' && !tracks) {
      tracks = readTracks(await stripIndexBox(file, box));
      for (const track of tracks) {
        appendRuns(runs, readChunkRuns(track));
      }
    } else if (type === 'moof') {
      appendRuns(runs, readFragmentRuns(await stripIndexBox(file, box), start, tracks ?? []));
    } else if (type === 'moov' || !PLAYBACK_TOP_LEVEL_TYPES.includes(type)) {
      // Players read only the first moov box.
      await eraseBox(file, box);
    }
    boxRanges.push({ start, sizeBytes: type === 'mdat' ? headerBytes : sizeBytes });
    lastBoxEnd = start + sizeBytes;
  }
  if (!runs.some((run) => run.track.handlerType === VIDEO_HANDLER_TYPE && run.sizeBytes > 0)) {
    throw new InvalidVideoError('file has no video samples');
  }
  await eraseMetadataSamples(file, runs);
  await eraseGaps(file, [...boxRanges, ...runs], lastBoxEnd);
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
