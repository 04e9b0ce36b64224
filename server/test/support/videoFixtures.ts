/** Builds MP4 and MOV files with a real box structure around arbitrary sample bytes. */
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

export const VIDEO_LOCATION = '+48.8584+002.2945/';

export interface VideoOptions {
  brand?: 'isom' | 'qt  ';
  /** Each track is a list of chunks, and each chunk a list of samples. */
  tracks?: { handlerType: string; chunks: Buffer[][] }[];
  /** Appended to the container of that type, or to the file. */
  extraBytes?: Partial<Record<string, Buffer>>;
  offsetTableType?: 'stco' | 'co64';
  /** Follows each track's samples in `mdat`, and belongs to no sample. */
  trackGap?: Buffer;
}

type Track = NonNullable<VideoOptions['tracks']>[number];
export type FragmentBase = 'moof' | 'explicit' | 'previousRun';

const BOX_HEADER_BYTES = 8;
const TFHD_FLAGS = { moof: 0x20000, explicit: 0x1, previousRun: 0, defaultSize: 0x10 };
const TRUN_FLAGS = { dataOffset: 0x1, sampleDurationAndSize: 0x300 };

/** A number in `fields` becomes a 32-bit integer. */
export function createBox(
  type: string,
  ...fields: (Buffer | string | number | undefined)[]
): Buffer {
  const parts = [0, type, ...fields].map((field = '') => {
    if (typeof field === 'number') {
      return Buffer.from(field.toString(16).padStart(8, '0'), 'hex');
    }
    return typeof field === 'string' ? Buffer.from(field, 'latin1') : field;
  });
  const box = Buffer.concat(parts);
  box.writeUInt32BE(box.length);
  return box;
}

function getUniformSize(samples: Buffer[]) {
  const sizes = [...new Set(samples.map((sample) => sample.length))];
  return sizes.length === 1 ? sizes[0] : undefined;
}

function createSampleTables(chunks: Buffer[][], dataStart: number, offsetTableType = 'stco') {
  const samples = chunks.flat();
  const uniformSize = getUniformSize(samples);
  const sizes = uniformSize ? [] : samples.map((sample) => sample.length);
  const chunkEntries = chunks.flatMap((chunk, index) =>
    chunk.length === chunks[index - 1]?.length ? [] : [[index + 1, chunk.length, 1]],
  );
  const offsets = chunks.flatMap((_chunk, index) => {
    const offset = dataStart + Buffer.concat(chunks.slice(0, index).flat()).length;
    return offsetTableType === 'co64' ? [0, offset] : [offset];
  });
  return Buffer.concat([
    createBox('stsc', 0, chunkEntries.length, ...chunkEntries.flat()),
    createBox('stsz', 0, uniformSize ?? 0, samples.length, ...sizes),
    createBox(offsetTableType, 0, chunks.length, ...offsets),
  ]);
}

function createTrackBox(
  id: number,
  handlerType: string,
  tables: Buffer,
  { extraBytes = {} }: VideoOptions,
) {
  const information = createBox(
    'minf',
    createBox('stbl', tables, extraBytes.stbl),
    extraBytes.minf,
  );
  const media = createBox(
    'mdia',
    createBox('hdlr', 0, 0, handlerType),
    information,
    extraBytes.mdia,
  );
  return createBox('trak', createBox('tkhd', 0, 0, 0, id), media, extraBytes.trak);
}

function concatSamples(tracks: Track[], trackGap: Buffer = Buffer.alloc(0)) {
  return Buffer.concat(tracks.flatMap(({ chunks }) => [...chunks.flat(), trackGap]));
}

/** By default the samples are random, so that no two videos are duplicates. */
export function createVideo(options: VideoOptions = {}): Buffer {
  const {
    brand = 'isom',
    tracks = [{ handlerType: 'vide', chunks: [[randomBytes(1000)]] }],
    extraBytes = {},
    trackGap,
  } = options;
  const fileType = createBox('ftyp', brand, 0, brand);
  const trackBoxes = tracks.map(({ handlerType, chunks }, index) => {
    const dataStart =
      fileType.length + BOX_HEADER_BYTES + concatSamples(tracks.slice(0, index), trackGap).length;
    const tables = createSampleTables(chunks, dataStart, options.offsetTableType);
    return createTrackBox(index + 1, handlerType, tables, options);
  });
  return Buffer.concat([
    fileType,
    createBox('mdat', concatSamples(tracks, trackGap)),
    createBox('moov', ...trackBoxes, extraBytes.moov),
    extraBytes.file ?? Buffer.alloc(0),
  ]);
}

export function readPlayableClip() {
  return readFile(new URL('../../dev/seed/clip.mp4', import.meta.url));
}

export function createVideoWithLocation(brand?: VideoOptions['brand']) {
  const userData = createBox('udta', createBox('©xyz', VIDEO_LOCATION));
  return createVideo({ brand, extraBytes: { moov: userData } });
}

function createRunBox(samples: Buffer[], hasSizes: boolean, dataOffset: number | undefined) {
  const flags =
    (dataOffset === undefined ? 0 : TRUN_FLAGS.dataOffset) |
    (hasSizes ? TRUN_FLAGS.sampleDurationAndSize : 0);
  const entries = hasSizes ? samples.flatMap((sample) => [1, sample.length]) : [];
  return createBox('trun', flags, samples.length, dataOffset, ...entries);
}

/** One fragment with a run per chunk. `base` is what the offset of each track's first run counts from. */
export function createFragmentedVideo(base: FragmentBase, options: VideoOptions): Buffer {
  const { tracks = [], extraBytes = {} } = options;
  const trackBoxes = tracks.map(({ handlerType }, index) =>
    createTrackBox(index + 1, handlerType, createSampleTables([], 0), options),
  );
  const head = Buffer.concat([
    createBox('ftyp', 'isom', 0),
    createBox('moov', ...trackBoxes, extraBytes.moov),
  ]);

  function createFragment(fragmentBytes: number) {
    const trackFragments = tracks.map(({ chunks }, index) => {
      const offset =
        fragmentBytes + BOX_HEADER_BYTES + concatSamples(tracks.slice(0, index)).length;
      const dataOffset = {
        moof: offset,
        explicit: undefined,
        previousRun: index === 0 ? offset : 0,
      }[base];
      const baseOffset = base === 'explicit' ? [0, head.length + offset] : [];
      const uniformSize = getUniformSize(chunks.flat());
      const flags = TFHD_FLAGS[base] | (uniformSize ? TFHD_FLAGS.defaultSize : 0);
      const runs = chunks.map((samples, runIndex) =>
        createRunBox(samples, !uniformSize, runIndex === 0 ? dataOffset : undefined),
      );
      const header = createBox('tfhd', flags, index + 1, ...baseOffset, uniformSize);
      return createBox('traf', header, ...runs, extraBytes.traf);
    });
    return createBox('moof', ...trackFragments, extraBytes.moof);
  }

  return Buffer.concat([
    head,
    // The offsets depend on the size of the fragment, which does not depend on them.
    createFragment(createFragment(0).length),
    createBox('mdat', concatSamples(tracks)),
    extraBytes.file ?? Buffer.alloc(0),
  ]);
}
