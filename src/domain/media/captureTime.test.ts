/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { readImageCaptureTime } from './imageMetadata';
import { readMovieMetadata } from './movieMetadata';
import { createByteSource } from '../../../test/support/fakeFiles';
import { createJpegFixture, createMovieFixture } from '../../../test/support/mediaFixtures';

declare function setTimeZone(timeZone: string): void;

function readJpeg(options: Parameters<typeof createJpegFixture>[0]) {
  return readImageCaptureTime(createByteSource(createJpegFixture(options)), 'jpeg');
}

function readMovie(options: Parameters<typeof createMovieFixture>[0]) {
  return readMovieMetadata(createByteSource(createMovieFixture(options)));
}

describe.each([
  {
    offset: 'UTC-11',
    timeZone: 'Pacific/Pago_Pago',
    today: '2026-06-14',
    localHeaderTime: { takenDate: '2024-02-02', takenTime: '23:30:00' },
  },
  {
    offset: 'UTC+14',
    timeZone: 'Pacific/Kiritimati',
    today: '2026-06-16',
    localHeaderTime: { takenDate: '2024-02-04', takenTime: '00:30:00' },
  },
])('capture time at $offset', ({ timeZone, today, localHeaderTime }) => {
  const headerTime = '2024-02-03T10:30:00Z';

  beforeEach(() => {
    setTimeZone(timeZone);
    jest.useFakeTimers({ now: new Date('2026-06-15T10:30:00Z') });
  });

  it.each(['00:02:07', '23:55:33'])('keeps the wall-clock date at %s', async (takenTime) => {
    const captureTime = await readJpeg({ dateTimeOriginal: `2023:04:30 ${takenTime}` });

    expect(captureTime).toEqual({ takenDate: '2023-04-30', takenTime });
  });

  it('prefers DateTimeOriginal to CreateDate', async () => {
    const { takenDate } = await readJpeg({
      dateTimeOriginal: '2023:04:21 19:55:33',
      createDate: '2020:01:01 10:00:00',
    });

    expect(takenDate).toBe('2023-04-21');
  });

  it('prefers CreateDate to XMP', async () => {
    const { takenDate } = await readJpeg({
      createDate: '2017:06:12 20:58:45',
      xmpDate: '2017-06-17',
    });

    expect(takenDate).toBe('2017-06-12');
  });

  it.each([
    ['zero', '0000:00:00 00:00:00'],
    ['blank', '    :  :     :  :  '],
    ['future', '2026:06:17 00:00:00'],
    ['nonexistent', '2023:02:30 12:00:00'],
  ])('skips a %s DateTimeOriginal', async (_kind, dateTimeOriginal) => {
    const { takenDate } = await readJpeg({ dateTimeOriginal, createDate: '2003:09:10 20:59:18' });

    expect(takenDate).toBe('2003-09-10');
  });

  it('ignores the UTC offset of an XMP date', async () => {
    const captureTime = await readJpeg({ xmpDate: '2005-09-07T23:07-07:00' });

    expect(captureTime).toEqual({ takenDate: '2005-09-07', takenTime: '23:07:00' });
  });

  it('uses the local today for a photo without a date', async () => {
    expect(await readJpeg({})).toEqual({ takenDate: today });
  });

  it('uses the local today for truncated metadata', async () => {
    const source = createByteSource(createJpegFixture().subarray(0, 20));

    expect(await readImageCaptureTime(source, 'jpeg')).toEqual({ takenDate: today });
  });

  it('prefers Apple’s creation date to the movie header', async () => {
    const metadata = await readMovie({ headerTime, appleDate: '2019-02-12T23:27:12+0800' });

    expect(metadata).toMatchObject({ takenDate: '2019-02-12', takenTime: '23:27:12' });
  });

  it.each([0, 1])('converts a version %i movie header to local time', async (headerVersion) => {
    expect(await readMovie({ headerTime, headerVersion })).toMatchObject(localHeaderTime);
  });

  it('skips a future Apple creation date', async () => {
    const metadata = await readMovie({ headerTime, appleDate: '2031-01-01T10:00:00+0100' });

    expect(metadata).toMatchObject(localHeaderTime);
  });

  it.each(['1904', '1970', '2031'])('skips a movie header from %s', async (year) => {
    const { takenDate } = await readMovie({ headerTime: `${year}-01-01T00:00:00Z` });

    expect(takenDate).toBe(today);
  });

  it('uses the local today for a truncated movie', async () => {
    const source = createByteSource(createMovieFixture({ headerTime }).subarray(0, -10));

    expect(await readMovieMetadata(source)).toEqual({ takenDate: today });
  });
});
