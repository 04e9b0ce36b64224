/** Reads from a `moof` box where the samples of a fragmented MP4 are. */
import {
  findChildren,
  getBox,
  InvalidVideoError,
  readUint64,
  UINT32_BYTES,
  UINT64_BYTES,
  type Box,
} from './boxes.ts';
import type { SampleRun, Track } from './tracks.ts';

// Offsets of fields within the body of each box.
const TFHD = { trackId: 4, optionalFields: 8 };
const TRUN = { sampleCount: 4, optionalFields: 8 };

// Each flag announces an optional field. The fields that are present follow in this order.
const TFHD_FLAGS = { baseOffset: 0x1, descriptionIndex: 0x2, duration: 0x8, size: 0x10 };
const TRUN_FLAGS = { dataOffset: 0x1, firstSampleFlags: 0x4 };
const TRUN_SAMPLE_FLAGS = { duration: 0x100, size: 0x200, flags: 0x400, timeOffset: 0x800 };
const TFHD_BASE_IS_MOOF_FLAG = 0x20000;

function hasFlag(body: Buffer, flag: number): boolean {
  return (body.readUInt32BE(0) & flag) !== 0;
}

/** Returns the total size of those 32-bit fields that are present. */
function countFieldBytes(body: Buffer, flags: number[]): number {
  return flags.filter((flag) => hasFlag(body, flag)).length * UINT32_BYTES;
}

function readBaseOffset(header: Buffer, fragmentStart: number, previousRunEnd: number): number {
  if (hasFlag(header, TFHD_FLAGS.baseOffset)) {
    return readUint64(header, TFHD.optionalFields);
  }
  return hasFlag(header, TFHD_BASE_IS_MOOF_FLAG) ? fragmentStart : previousRunEnd;
}

function readDefaultSampleBytes(header: Buffer, track: Track): number {
  if (!hasFlag(header, TFHD_FLAGS.size)) {
    return track.defaultSampleBytes;
  }
  const precedingBytes =
    (hasFlag(header, TFHD_FLAGS.baseOffset) ? UINT64_BYTES : 0) +
    countFieldBytes(header, [TFHD_FLAGS.descriptionIndex, TFHD_FLAGS.duration]);
  return header.readUInt32BE(TFHD.optionalFields + precedingBytes);
}

function readRunBytes(run: Buffer, defaultSampleBytes: number): number {
  const sampleCount = run.readUInt32BE(TRUN.sampleCount);
  if (!hasFlag(run, TRUN_SAMPLE_FLAGS.size)) {
    return sampleCount * defaultSampleBytes;
  }
  const entriesStart = TRUN.optionalFields + countFieldBytes(run, Object.values(TRUN_FLAGS));
  const entryBytes = countFieldBytes(run, Object.values(TRUN_SAMPLE_FLAGS));
  const sizeOffset = countFieldBytes(run, [TRUN_SAMPLE_FLAGS.duration]);
  let totalBytes = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    totalBytes += run.readUInt32BE(entriesStart + index * entryBytes + sizeOffset);
  }
  return totalBytes;
}

export function* readFragmentRuns(
  fragment: Box,
  fragmentStart: number,
  tracks: Track[],
): Generator<SampleRun> {
  let position = fragmentStart;
  for (const trackFragment of findChildren(fragment, 'traf')) {
    const header = getBox(trackFragment, 'tfhd').body;
    const trackId = header.readUInt32BE(TFHD.trackId);
    const track = tracks.find(({ id }) => id === trackId);
    if (!track) {
      throw new InvalidVideoError(`fragment refers to unknown track ${trackId}`);
    }
    const baseOffset = readBaseOffset(header, fragmentStart, position);
    position = baseOffset;
    for (const { body: run } of findChildren(trackFragment, 'trun')) {
      if (hasFlag(run, TRUN_FLAGS.dataOffset)) {
        position = baseOffset + run.readInt32BE(TRUN.optionalFields);
      }
      const sizeBytes = readRunBytes(run, readDefaultSampleBytes(header, track));
      yield { track, start: position, sizeBytes };
      position += sizeBytes;
    }
  }
}
