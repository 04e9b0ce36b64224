import { importAsset } from './mediaImport';
import { createByteSource } from '../../../test/support/fakeFiles';
import { createPickerServices } from '../../../test/support/fakeMedia';
import {
  createHeicFixture,
  createJpegFixture,
  createMovieFixture,
  createPngFixture,
  createWebpFixture,
} from '../../../test/support/mediaFixtures';

const dateTimeOriginal = '2019:03:21 11:04:22';

describe('importAsset', () => {
  it('leaves a JPEG unchanged', async () => {
    const services = createPickerServices({ photo: createJpegFixture() });

    const media = await importAsset(services, { uri: 'photo' });

    expect(media).toMatchObject({ mediaType: 'jpg', file: { uri: 'photo' } });
  });

  describe.each([
    ['HEIC', createHeicFixture({ dateTimeOriginal })],
    ['PNG', createPngFixture('2019-03-21T11:04:22')],
    ['WebP', createWebpFixture({ dateTimeOriginal })],
  ])('with %s bytes in a file named .jpeg', (_format, bytes) => {
    const services = createPickerServices({ 'a.jpeg': bytes });

    it('converts the file to JPEG', async () => {
      const media = await importAsset(services, { uri: 'a.jpeg' });

      expect(media?.file).toEqual({ uri: 'a.jpeg.converted.jpg', sizeBytes: 500 });
    });

    it('reads the date before the conversion', async () => {
      const media = await importAsset(services, { uri: 'a.jpeg' });

      expect(media).toMatchObject({ takenDate: '2019-03-21', takenTime: '11:04:22' });
    });
  });

  it('pairs the clip of a live photo with its converted still', async () => {
    const services = createPickerServices({
      still: createHeicFixture({ dateTimeOriginal }),
      clip: createMovieFixture(),
    });

    const media = await importAsset(services, { uri: 'still', liveClipUri: 'clip' });

    expect(media).toMatchObject({
      mediaType: 'live',
      file: { uri: 'clip' },
      still: { uri: 'still.converted.jpg' },
      takenDate: '2019-03-21',
      temporaryUris: ['still', 'clip', 'still.converted.jpg'],
    });
  });

  it('gives a video its duration and a poster frame', async () => {
    const services = createPickerServices({ clip: createMovieFixture() });

    const media = await importAsset(services, { uri: 'clip' });

    expect(media).toMatchObject({ durationMs: 2500, still: { uri: 'clip.poster.jpg' } });
  });

  it('keeps a video whose poster frame fails', async () => {
    const services = createPickerServices({ clip: createMovieFixture() });
    services.mediaConverter.createPosterFrame.mockRejectedValue(new Error('no decoder'));

    const media = await importAsset(services, { uri: 'clip' });

    expect(media).toMatchObject({ mediaType: 'video', still: undefined });
  });

  it('reads under 1 KB of a 5 MB video', async () => {
    const source = createByteSource(createMovieFixture({ mediaByteCount: 5_000_000 }));
    const readBytes = jest.spyOn(source, 'readBytes');
    const services = createPickerServices({});
    services.fileTransfer.openFile.mockResolvedValue(source);

    const media = await importAsset(services, { uri: 'clip' });

    expect(media?.durationMs).toBe(2500);
    expect(readBytes.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(1000);
  });

  it.each(['GIF89a', ''])('rejects a file with content "%s"', async (content) => {
    const services = createPickerServices({ 'a.jpg': Buffer.from(content) });

    expect(await importAsset(services, { uri: 'a.jpg' })).toBeNull();
  });

  it('deletes a file that cannot be converted', async () => {
    const services = createPickerServices({ photo: createHeicFixture() });
    services.mediaConverter.convertToJpeg.mockRejectedValue(new Error('no decoder'));

    await importAsset(services, { uri: 'photo' });

    expect(services.fileTransfer.deleteFile).toHaveBeenCalledWith('photo');
  });
});
