import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';

import { decodeAscii, decodeUnsigned, type ByteSource } from './bytes';
import { selectCaptureTime, type CaptureTime } from './captureTime';
import { listBoxes, listChildBoxes, readPayload, type MovieBox } from './movieBoxes';

interface MovieMetadata extends CaptureTime {
  durationMs?: number;
}

interface MovieHeader {
  localTimestamp?: string;
  durationMs?: number;
}

const APPLE_CREATION_DATE_KEY = 'com.apple.quicktime.creationdate';
/** A metadata item's text follows the header, type indicator and locale of its `data` box. */
const ITEM_VALUE_OFFSET = 16;
const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
/** A fragmented file has this duration, or 0, in its header. */
const UNKNOWN_DURATION = 0xffffffff;

/** The byte ranges of the `mvhd` fields. */
const HEADER_FIELDS = {
  version0: { creationTime: [4, 8], timescale: [12, 16], duration: [16, 20] },
  version1: { creationTime: [4, 12], timescale: [20, 24], duration: [24, 32] },
} as const;

async function readAppleCreationDate(
  source: ByteSource,
  movieBoxes: MovieBox[],
): Promise<string | undefined> {
  const metadataBoxes = await listChildBoxes(source, movieBoxes, 'meta');
  const keysBox = metadataBoxes.find(({ type }) => type === 'keys');
  if (!keysBox) {
    return undefined;
  }
  // After 8 bytes of version, flags and entry count, each key is laid out as a box.
  const keyBoxes = await listBoxes(source, { start: keysBox.start + 8, end: keysBox.end });
  const keys = await Promise.all(keyBoxes.map((box) => readPayload(source, box)));
  const oneBasedKeyIndex = keys.map(decodeAscii).indexOf(APPLE_CREATION_DATE_KEY) + 1;
  const items = await listChildBoxes(source, metadataBoxes, 'ilst');
  const item = items.find(({ typeCode }) => typeCode === oneBasedKeyIndex);
  return item && decodeAscii((await readPayload(source, item)).subarray(ITEM_VALUE_OFFSET));
}

/** A device without a clock writes the 1904 or the 1970 epoch, and neither is a capture time. */
function formatLocalTimestamp(secondsSince1904: number): string | undefined {
  const timeMs = (secondsSince1904 - SECONDS_FROM_1904_TO_1970) * 1000;
  return timeMs > 0 && isValid(timeMs) ? lightFormat(timeMs, 'yyyy-MM-dd HH:mm:ss') : undefined;
}

async function readMovieHeader(source: ByteSource, movieBoxes: MovieBox[]): Promise<MovieHeader> {
  const headerBox = movieBoxes.find(({ type }) => type === 'mvhd');
  if (!headerBox) {
    return {};
  }
  const payload = await readPayload(source, headerBox);
  const fields = payload[0] === 1 ? HEADER_FIELDS.version1 : HEADER_FIELDS.version0;
  const creationTime = decodeUnsigned(payload.subarray(...fields.creationTime));
  const timescale = decodeUnsigned(payload.subarray(...fields.timescale));
  const duration = decodeUnsigned(payload.subarray(...fields.duration));
  const hasDuration = timescale > 0 && duration > 0 && duration < UNKNOWN_DURATION;
  return {
    localTimestamp: formatLocalTimestamp(creationTime),
    durationMs: hasDuration ? Math.ceil((duration * 1000) / timescale) : undefined,
  };
}

export async function readMovieMetadata(source: ByteSource): Promise<MovieMetadata> {
  const fileBoxes = await listBoxes(source, { start: 0, end: source.sizeBytes });
  const movieBoxes = await listChildBoxes(source, fileBoxes, 'moov');
  const appleTimestamp = await readAppleCreationDate(source, movieBoxes);
  const { localTimestamp, durationMs } = await readMovieHeader(source, movieBoxes);
  return { ...selectCaptureTime([appleTimestamp, localTimestamp]), durationMs };
}
