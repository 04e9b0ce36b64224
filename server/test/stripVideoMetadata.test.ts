import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { stripVideoMetadata } from '../src/modules/media/metadata/stripVideoMetadata.ts';
import {
  createBox,
  createFragmentedVideo,
  createVideo,
  VIDEO_LOCATION,
  type VideoOptions,
} from './support/videoFixtures.ts';

const PROPERTY_OPTIONS = { seed: 20_240_501, numRuns: 100 };
const LAYOUTS: [string, (options: VideoOptions) => Buffer][] = [
  ['MP4', createVideo],
  [
    'MOV with 64-bit offsets',
    (options) => createVideo({ ...options, brand: 'qt  ', offsetTableType: 'co64' }),
  ],
  ['fragments based on moof', (options) => createFragmentedVideo('moof', options)],
  ['fragments with an explicit base', (options) => createFragmentedVideo('explicit', options)],
  [
    'fragments based on the previous run',
    (options) => createFragmentedVideo('previousRun', options),
  ],
];

const directory = await mkdtemp(path.join(tmpdir(), 'lapful-video-'));
afterAll(() => rm(directory, { recursive: true }));

const bytesArbitrary = fc.uint8Array({ minLength: 1 }).map((bytes) => Buffer.from(bytes));
const chunksArbitrary = fc.array(fc.array(bytesArbitrary, { minLength: 1, maxLength: 3 }), {
  minLength: 1,
  maxLength: 4,
});

function createTrackArbitrary(...handlerTypes: string[]) {
  return fc.record({ handlerType: fc.constantFrom(...handlerTypes), chunks: chunksArbitrary });
}

const otherTrackArbitrary = createTrackArbitrary('soun', 'meta', 'text', 'sbtl', 'camm');
const tracksArbitrary = fc.tuple(
  otherTrackArbitrary,
  createTrackArbitrary('vide'),
  otherTrackArbitrary,
);

async function stripVideo(video: Buffer) {
  const filePath = path.join(directory, 'video');
  await writeFile(filePath, video);
  await stripVideoMetadata(filePath);
  return readFile(filePath);
}

describe.each(LAYOUTS)('stripVideoMetadata for %s', (_layout, createFile) => {
  it('zeroes the samples of timed metadata tracks and changes nothing else', async () => {
    const property = fc.asyncProperty(tracksArbitrary, async (tracks) => {
      const expectedTracks = tracks.map(({ handlerType, chunks }) => ({
        handlerType,
        chunks: ['vide', 'soun'].includes(handlerType)
          ? chunks
          : chunks.map((samples) => samples.map(({ length }) => Buffer.alloc(length))),
      }));

      const strippedVideo = await stripVideo(createFile({ tracks }));

      expect(strippedVideo).toEqual(createFile({ tracks: expectedTracks }));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('replaces a metadata box in any container with a zeroed free box', async () => {
    const property = fc.asyncProperty(
      fc.tuple(createTrackArbitrary('vide')),
      fc.constantFrom('file', 'moov', 'trak', 'mdia', 'minf', 'stbl', 'moof', 'traf'),
      fc.constantFrom('udta', 'meta', 'uuid', 'free', 'XMP_', 'sefd'),
      bytesArbitrary,
      async (tracks, container, type, body) => {
        const video = createFile({ tracks, extraBytes: { [container]: createBox(type, body) } });
        const freeBox = createBox('free', Buffer.alloc(body.length));

        const strippedVideo = await stripVideo(video);

        expect(strippedVideo).toEqual(createFile({ tracks, extraBytes: { [container]: freeBox } }));
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('refuses a file that is truncated at any byte', async () => {
    const property = fc.asyncProperty(tracksArbitrary, fc.nat(), async (tracks, position) => {
      const video = createFile({ tracks });

      const result = stripVideo(video.subarray(0, position % video.length));

      await expect(result).rejects.toMatchObject({ code: 'invalid_media' });
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the size of a file with any corrupt byte, or refuses it as invalid', async () => {
    const property = fc.asyncProperty(
      tracksArbitrary,
      fc.nat(),
      fc.nat(255),
      async (tracks, position, value) => {
        const video = createFile({ tracks });
        video[position % video.length] = value;

        const outcome = await stripVideo(video).then(
          ({ length }) => length,
          ({ code }) => code,
        );

        expect([video.length, 'invalid_media']).toContain(outcome);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('stripVideoMetadata', () => {
  const tracks = [{ handlerType: 'vide', chunks: [[Buffer.from('frame')]] }];

  it.each([
    ['a trailer that is not a box', Buffer.from(VIDEO_LOCATION)],
    ['a second moov box', createBox('moov', createBox('udta', VIDEO_LOCATION))],
  ])('erases %s', async (_description, trailer) => {
    const freeBox = createBox('free', Buffer.alloc(trailer.length - 8));

    const strippedVideo = await stripVideo(createVideo({ tracks, extraBytes: { file: trailer } }));

    expect(strippedVideo).toEqual(createVideo({ tracks, extraBytes: { file: freeBox } }));
  });

  it('erases an obsolete moov box between the samples, as an iPhone leaves one', async () => {
    const obsoleteMovie = createBox('moov', createBox('udta', VIDEO_LOCATION));
    const createVideoWithGap = (gap: Buffer) =>
      createVideo({ tracks: [...tracks, ...tracks], trackGap: gap });

    const strippedVideo = await stripVideo(createVideoWithGap(obsoleteMovie));

    expect(strippedVideo).toEqual(createVideoWithGap(Buffer.alloc(obsoleteMovie.length)));
  });

  it('keeps uncompressed QuickTime sound, whose samples exceed their declared size of 1', async () => {
    const video = createVideo({
      tracks: [{ handlerType: 'soun', chunks: [[Buffer.from('L')]] }, ...tracks],
      trackGap: Buffer.from('LRR'),
    });

    const strippedVideo = await stripVideo(video);

    expect(strippedVideo.toString('latin1')).toContain('LLRRframe');
  });

  it('erases a box with a 64-bit size', async () => {
    function createLargeBox(type: string, body: Buffer) {
      const box = createBox(type, 0, 16 + body.length, body);
      box.writeUInt32BE(1);
      return box;
    }
    const userData = createLargeBox('udta', Buffer.from(VIDEO_LOCATION));
    const freeBox = createLargeBox('free', Buffer.alloc(VIDEO_LOCATION.length));

    const strippedVideo = await stripVideo(createVideo({ tracks, extraBytes: { file: userData } }));

    expect(strippedVideo).toEqual(createVideo({ tracks, extraBytes: { file: freeBox } }));
  });

  it('erases fragment samples whose size only the movie’s defaults give', async () => {
    const movie = createVideo({
      tracks: [...tracks, { handlerType: 'meta', chunks: [] }],
      extraBytes: { moov: createBox('mvex', createBox('trex', 0, 2, 1, 0, VIDEO_LOCATION.length)) },
    });
    const createFragment = (dataOffset: number) =>
      createBox(
        'moof',
        createBox('traf', createBox('tfhd', 0, 2), createBox('trun', 1, 1, dataOffset)),
      );
    const fragment = createFragment(createFragment(0).length + 8);

    const strippedVideo = await stripVideo(
      Buffer.concat([movie, fragment, createBox('mdat', VIDEO_LOCATION)]),
    );

    expect(strippedVideo.subarray(-VIDEO_LOCATION.length)).toEqual(
      Buffer.alloc(VIDEO_LOCATION.length),
    );
  });

  it('refuses a moov box above 32 MB', async () => {
    const video = createVideo({
      extraBytes: { moov: createBox('udta', Buffer.alloc(32_000_000)) },
    });

    await expect(stripVideo(video)).rejects.toThrow('exceeds maximum 32000000');
  });

  it('refuses a file with more than 1,000,000 chunks', async () => {
    const chunkCount = 1_000_001;
    const offsets = createBox('co64', 0, chunkCount, Buffer.alloc(chunkCount * 8));
    const video = createVideo({ extraBytes: { stbl: offsets } });

    await expect(stripVideo(video)).rejects.toThrow('more than 1000000 chunks');
  });

  it('refuses a container with more than 1000 children', async () => {
    const children = Array.from({ length: 1000 }, () => createBox('free'));
    const video = createVideo({ extraBytes: { moov: Buffer.concat(children) } });

    await expect(stripVideo(video)).rejects.toThrow('more than 1000 children');
  });
});
