/** Erases everything in the `mdat` boxes that is neither picture nor sound. */
import { InvalidVideoError } from './boxes.ts';
import { AUDIO_HANDLER_TYPE, VIDEO_HANDLER_TYPE, type SampleRun, type Track } from './tracks.ts';
import type { VideoFile } from './videoFile.ts';

export interface ByteRange {
  start: number;
  sizeBytes: number;
  /** Set if the range is a run of samples. */
  track?: Track;
}

export async function eraseMetadataSamples(file: VideoFile, runs: SampleRun[]): Promise<void> {
  for (const { track, start, sizeBytes } of runs) {
    if (start < 0 || start + sizeBytes > file.sizeBytes) {
      throw new InvalidVideoError(`track ${track.id} has samples outside the file`);
    }
    if (track.handlerType !== VIDEO_HANDLER_TYPE && track.handlerType !== AUDIO_HANDLER_TYPE) {
      await file.writeZeros(start, sizeBytes);
    }
  }
}

/**
 * Zeroes the bytes before `end` that none of `ranges` covers. While it records, an iPhone writes
 * an interim `moov` box with the location, which then stays between the samples.
 */
export async function eraseGaps(file: VideoFile, ranges: ByteRange[], end: number): Promise<void> {
  const sortedRanges = ranges.toSorted((a, b) => a.start - b.start);
  let coveredEnd = 0;
  for (const [index, { start, sizeBytes, track }] of sortedRanges.entries()) {
    const nextStart = sortedRanges[index + 1]?.start ?? end;
    coveredEnd = Math.max(coveredEnd, start + sizeBytes);
    if (coveredEnd < nextStart && !track?.hasPlaceholderSampleSize) {
      await file.writeZeros(coveredEnd, nextStart - coveredEnd);
    }
  }
}
