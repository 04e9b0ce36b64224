/** Reads from `moov` which tracks a video has and where their samples are. */
import { findChildren, getBox, readUint64, UINT32_BYTES, UINT64_BYTES, type Box } from './boxes.ts';

// Offsets of fields within the body of each box.
const TKHD = { version: 0, trackId: 12, trackIdInVersion1: 20 };
const HDLR = { handlerType: 8 };
const TREX = { trackId: 4, defaultSampleSize: 16 };
const STSZ = { uniformSize: 4, entries: 12 };
const TABLE = { entryCount: 4, entries: 8 };
const STSC_ENTRY = { firstChunk: 0, samplesPerChunk: 4 };
const STSC_ENTRY_BYTES = 12;

export const VIDEO_HANDLER_TYPE = 'vide';
export const AUDIO_HANDLER_TYPE = 'soun';

export interface Track {
  id: number;
  /** `vide`, `soun`, or a kind of timed metadata such as `meta` or `text`. */
  handlerType: string;
  sampleTable: Box;
  /** For the fragments that give no sample size of their own. */
  defaultSampleBytes: number;
  /** Older QuickTime sound declares a sample size of 1, so its runs are longer than computed. */
  hasPlaceholderSampleSize: boolean;
}

/** Consecutive samples of one track, at a position in the file. */
export interface SampleRun {
  track: Track;
  start: number;
  sizeBytes: number;
}

export function readTracks(movie: Box): Track[] {
  const [movieExtends] = findChildren(movie, 'mvex');
  const trackDefaults = movieExtends ? findChildren(movieExtends, 'trex') : [];
  return findChildren(movie, 'trak').map((track) => {
    const header = getBox(track, 'tkhd').body;
    const id = header.readUInt32BE(
      header[TKHD.version] === 1 ? TKHD.trackIdInVersion1 : TKHD.trackId,
    );
    const handler = getBox(track, 'mdia', 'hdlr').body;
    const defaults = trackDefaults.find(({ body }) => body.readUInt32BE(TREX.trackId) === id);
    const handlerType = handler.toString(
      'latin1',
      HDLR.handlerType,
      HDLR.handlerType + UINT32_BYTES,
    );
    const sampleTable = getBox(track, 'mdia', 'minf', 'stbl');
    const uniformSize = getBox(sampleTable, 'stsz').body.readUInt32BE(STSZ.uniformSize);
    return {
      id,
      handlerType,
      sampleTable,
      defaultSampleBytes: defaults?.body.readUInt32BE(TREX.defaultSampleSize) ?? 0,
      hasPlaceholderSampleSize: handlerType === AUDIO_HANDLER_TYPE && uniformSize === 1,
    };
  });
}

function* readChunkOffsets(sampleTable: Box): Generator<number> {
  const [largeOffsets] = findChildren(sampleTable, 'co64');
  const { body } = largeOffsets ?? getBox(sampleTable, 'stco');
  const chunkCount = body.readUInt32BE(TABLE.entryCount);
  for (let index = 0; index < chunkCount; index += 1) {
    yield largeOffsets
      ? readUint64(body, TABLE.entries + index * UINT64_BYTES)
      : body.readUInt32BE(TABLE.entries + index * UINT32_BYTES);
  }
}

function sumSampleSizes(sizeTable: Buffer, firstIndex: number, sampleCount: number): number {
  const uniformSize = sizeTable.readUInt32BE(STSZ.uniformSize);
  if (uniformSize > 0) {
    return uniformSize * sampleCount;
  }
  let totalBytes = 0;
  for (let index = firstIndex; index < firstIndex + sampleCount; index += 1) {
    totalBytes += sizeTable.readUInt32BE(STSZ.entries + index * UINT32_BYTES);
  }
  return totalBytes;
}

/** Yields one run per chunk. An `stsc` entry applies from its first chunk until the next entry's. */
export function* readChunkRuns(track: Track): Generator<SampleRun> {
  const sizeTable = getBox(track.sampleTable, 'stsz').body;
  let entries = getBox(track.sampleTable, 'stsc').body.subarray(TABLE.entries);
  let samplesPerChunk = 0;
  let sampleIndex = 0;
  let chunkNumber = 1;
  for (const start of readChunkOffsets(track.sampleTable)) {
    if (entries.length > 0 && entries.readUInt32BE(STSC_ENTRY.firstChunk) === chunkNumber) {
      samplesPerChunk = entries.readUInt32BE(STSC_ENTRY.samplesPerChunk);
      entries = entries.subarray(STSC_ENTRY_BYTES);
    }
    yield { track, start, sizeBytes: sumSampleSizes(sizeTable, sampleIndex, samplesPerChunk) };
    sampleIndex += samplesPerChunk;
    chunkNumber += 1;
  }
}
