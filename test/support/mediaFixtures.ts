/** The smallest files that carry a format's signature and its date metadata. None has pixels. */
import { crc32 } from 'node:zlib';

interface ExifDates {
  dateTimeOriginal?: string;
  createDate?: string;
}

const BLANK_EXIF_DATE = '    :  :     :  :  ';

/** A string is Latin-1 bytes, and a number is a big-endian 32-bit integer. */
function encodeBytes(...parts: (Buffer | string | number)[]) {
  return Buffer.concat(
    parts.map((part) => {
      if (typeof part === 'number') {
        return Buffer.from(part.toString(16).padStart(8, '0'), 'hex');
      }
      return typeof part === 'string' ? Buffer.from(part, 'latin1') : part;
    }),
  );
}

function createBox(type: string | number, ...parts: (Buffer | string | number)[]) {
  const content = encodeBytes(type, ...parts);
  return encodeBytes(content.length + 4, content);
}

function createTiff({
  dateTimeOriginal = BLANK_EXIF_DATE,
  createDate = BLANK_EXIF_DATE,
}: ExifDates) {
  const header = encodeBytes('MM\0*', 8);
  // A directory is an entry count, entries of tag, type, count and offset, and a zero.
  const rootDirectory = encodeBytes('\0\x01', '\x87\x69\0\x04', 1, 26, 0);
  const dateEntries = encodeBytes('\x90\x03\0\x02', 20, 56, '\x90\x04\0\x02', 20, 76);
  const exifDirectory = encodeBytes('\0\x02', dateEntries, 0);
  return encodeBytes(header, rootDirectory, exifDirectory, `${dateTimeOriginal}\0${createDate}\0`);
}

function createXmp(createDate: string) {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:CreateDate="${createDate}"/></rdf:RDF></x:xmpmeta>`;
}

function createApp1Segment(...parts: (Buffer | string)[]) {
  const payload = encodeBytes(...parts);
  return encodeBytes('\xff\xe1', encodeBytes(payload.length + 2).subarray(2), payload);
}

export function createJpegFixture({
  xmpDate = '',
  ...dates
}: ExifDates & { xmpDate?: string } = {}) {
  return encodeBytes(
    '\xff\xd8',
    createApp1Segment('Exif\0\0', createTiff(dates)),
    createApp1Segment('http://ns.adobe.com/xap/1.0/\0', createXmp(xmpDate)),
    '\xff\xd9',
  );
}

function createPngChunk(type: string, payload: Buffer) {
  return encodeBytes(payload.length, type, payload, crc32(encodeBytes(type, payload)));
}

export function createPngFixture(xmpDate: string) {
  return encodeBytes(
    '\x89PNG\r\n\x1a\n',
    createPngChunk('IHDR', encodeBytes(1, 1, '\x08\x02\0\0\0')),
    createPngChunk('iTXt', encodeBytes('XML:com.adobe.xmp\0\0\0\0\0', createXmp(xmpDate))),
    createPngChunk('IEND', encodeBytes()),
  );
}

export function createWebpFixture(dates: ExifDates) {
  const tiff = createTiff(dates);
  const content = encodeBytes('WEBP', 'EXIF', encodeBytes(tiff.length).reverse(), tiff);
  return encodeBytes('RIFF', encodeBytes(content.length).reverse(), content);
}

export function createHeicFixture(dates: ExifDates = {}) {
  const fileType = createBox('ftyp', 'heic', 0, 'mif1heic');
  const exifItem = encodeBytes(6, 'Exif\0\0', createTiff(dates));
  const itemInfo = createBox('iinf', 0, '\0\x01', createBox('infe', '\x02\0\0\0\0\x01\0\0Exif\0'));
  const itemExtent = encodeBytes(fileType.length + 8, exifItem.length);
  const itemLocation = createBox('iloc', 0, '\x44\0\0\x01', '\0\x01\0\0\0\x01', itemExtent);
  return encodeBytes(
    fileType,
    createBox('mdat', exifItem),
    createBox('meta', 0, itemInfo, itemLocation),
  );
}

function createAppleMetadata(creationDate: string) {
  const keys = ['make', 'creationdate'].map((key) =>
    createBox('mdta', `com.apple.quicktime.${key}`),
  );
  const items = ['Apple', creationDate].map((value, index) =>
    createBox(index + 1, createBox('data', 1, 0, value)),
  );
  return createBox('meta', createBox('keys', 0, keys.length, ...keys), createBox('ilst', ...items));
}

/** A movie of 2.5 seconds, with its `moov` after an `mdat` that has a 64-bit size. */
export function createMovieFixture({
  headerTime = '1904-01-01T00:00:00Z',
  headerVersion = 0,
  appleDate = '',
  mediaByteCount = 16,
} = {}) {
  const seconds = (Date.parse(headerTime) - Date.parse('1904-01-01T00:00:00Z')) / 1000;
  const header =
    headerVersion === 1
      ? createBox('mvhd', '\x01\0\0\0', 0, seconds, 0, seconds, 600, 0, 1500)
      : createBox('mvhd', 0, seconds, seconds, 600, 1500);
  return encodeBytes(
    createBox('ftyp', 'mp42', 0, 'isommp42'),
    encodeBytes(1, 'mdat', 0, mediaByteCount + 16, Buffer.alloc(mediaByteCount)),
    createBox('moov', header, appleDate && createAppleMetadata(appleDate)),
  );
}
