/** A JPEG is a series of segments: 0xFF, a marker byte, a 16-bit length and a payload (ITU T.81). */
import { createOrientationExif, readExifOrientation } from './exifOrientation.ts';

const MARKER_PREFIX = 0xff;
const ESCAPED_PREFIX = 0x00;
const FIRST_IMAGE_MARKER = 0xc0;
const FIRST_RESTART_MARKER = 0xd0;
const LAST_RESTART_MARKER = 0xd7;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const LAST_IMAGE_MARKER = 0xdf;
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP2 = 0xe2;
const APP14 = 0xee;

const MARKER_BYTES = 2;
const LENGTH_BYTES = 2;
const HEADER_BYTES = MARKER_BYTES + LENGTH_BYTES;
const NO_BYTES = Buffer.alloc(0);

/** The application segments that determine colour, by the identifier that starts their payload. */
const COLOR_SEGMENT_IDENTIFIERS = new Map([
  [APP0, 'JFIF\0'],
  [APP2, 'ICC_PROFILE\0'],
  [APP14, 'Adobe'],
]);

function isSegmentMarker(marker: number): boolean {
  const isRestart = marker >= FIRST_RESTART_MARKER && marker <= LAST_RESTART_MARKER;
  return marker !== ESCAPED_PREFIX && marker !== MARKER_PREFIX && !isRestart;
}

/** Returns the first index at which a segment starts or, at the end of `bytes`, may start. */
function findSegmentStart(bytes: Buffer): number {
  let index = bytes.indexOf(MARKER_PREFIX);
  while (index >= 0 && index + 1 < bytes.length && !isSegmentMarker(bytes.readUInt8(index + 1))) {
    index = bytes.indexOf(MARKER_PREFIX, index + 1);
  }
  return index >= 0 ? index : bytes.length;
}

/** Returns the segment at the start of `bytes`, or undefined if it is not complete yet. */
function readSegment(bytes: Buffer): Buffer | undefined {
  const marker = bytes[1];
  if (marker === START_OF_IMAGE || marker === END_OF_IMAGE) {
    return bytes.subarray(0, MARKER_BYTES);
  }
  if (bytes.length < HEADER_BYTES) {
    return undefined;
  }
  const segmentBytes = MARKER_BYTES + bytes.readUInt16BE(MARKER_BYTES);
  return segmentBytes <= bytes.length ? bytes.subarray(0, segmentBytes) : undefined;
}

function createSegment(marker: number, payload: Buffer): Buffer {
  const header = Buffer.from([MARKER_PREFIX, marker, 0, 0]);
  header.writeUInt16BE(LENGTH_BYTES + payload.length, MARKER_BYTES);
  return Buffer.concat([header, payload]);
}

function filterSegment(segment: Buffer): Buffer {
  const marker = segment.readUInt8(1);
  const payload = segment.subarray(HEADER_BYTES);
  if (marker >= FIRST_IMAGE_MARKER && marker <= LAST_IMAGE_MARKER) {
    return segment;
  }
  const identifier = COLOR_SEGMENT_IDENTIFIERS.get(marker);
  if (identifier && payload.toString('latin1', 0, identifier.length) === identifier) {
    return segment;
  }
  const orientation = marker === APP1 ? readExifOrientation(payload) : undefined;
  return orientation ? createSegment(APP1, createOrientationExif(orientation)) : NO_BYTES;
}

/**
 * Keeps the pixels, colour profile and orientation, without re-encoding. Stopping at the end of
 * the first image drops motion-photo clips and secondary images, which have metadata of their own.
 */
export async function* stripJpegMetadata(source: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let unreadBytes = NO_BYTES;
  let previousMarker: number | undefined;
  for await (const chunk of source) {
    unreadBytes = Buffer.concat([unreadBytes, chunk]);
    const output: Buffer[] = [];
    while (previousMarker !== END_OF_IMAGE) {
      const segmentStart = findSegmentStart(unreadBytes);
      // Compressed pixels follow a scan header. Bytes between any other segments are padding.
      if (previousMarker === START_OF_SCAN) {
        output.push(unreadBytes.subarray(0, segmentStart));
      }
      unreadBytes = unreadBytes.subarray(segmentStart);
      const segment = readSegment(unreadBytes);
      if (!segment) {
        break;
      }
      output.push(filterSegment(segment));
      previousMarker = segment.readUInt8(1);
      unreadBytes = unreadBytes.subarray(segment.length);
    }
    yield Buffer.concat(output);
    if (previousMarker === END_OF_IMAGE) {
      return;
    }
  }
}
