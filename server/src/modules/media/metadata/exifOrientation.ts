const EXIF_IDENTIFIER = 'Exif\0\0';
const LITTLE_ENDIAN_MARK = 'II';
const BIG_ENDIAN_TIFF_SIGNATURE = 'MM\0*';
const DIRECTORY_POINTER_OFFSET = 4;
const TIFF_HEADER_BYTES = 8;
const ENTRY_COUNT_BYTES = 2;
const ENTRY_BYTES = 12;
const ENTRY_OFFSETS = { type: 2, count: 4, value: 8 };
const NEXT_DIRECTORY_POINTER_BYTES = 4;
const ORIENTATION_TAG = 0x0112;
const SHORT_TYPE = 3;

/** Returns the orientation in the payload of an APP1 segment, if that is EXIF and has one. */
export function readExifOrientation(payload: Buffer): number | undefined {
  const identifier = payload.toString('latin1', 0, EXIF_IDENTIFIER.length);
  const tiff = payload.subarray(EXIF_IDENTIFIER.length);
  if (identifier !== EXIF_IDENTIFIER || tiff.length < TIFF_HEADER_BYTES) {
    return undefined;
  }
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = tiff.toString('latin1', 0, 2) === LITTLE_ENDIAN_MARK;
  const directoryStart = view.getUint32(DIRECTORY_POINTER_OFFSET, isLittleEndian);
  const entriesStart = directoryStart + ENTRY_COUNT_BYTES;
  if (entriesStart > tiff.length) {
    return undefined;
  }
  const entryCount = view.getUint16(directoryStart, isLittleEndian);
  const entriesEnd = Math.min(entriesStart + entryCount * ENTRY_BYTES, tiff.length);
  for (let offset = entriesStart; offset + ENTRY_BYTES <= entriesEnd; offset += ENTRY_BYTES) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(offset + ENTRY_OFFSETS.value, isLittleEndian);
    }
  }
  return undefined;
}

/** Returns the payload of an APP1 segment whose only tag is the orientation. */
export function createOrientationExif(orientation: number): Buffer {
  const header = Buffer.alloc(TIFF_HEADER_BYTES + ENTRY_COUNT_BYTES);
  header.write(BIG_ENDIAN_TIFF_SIGNATURE, 'latin1');
  header.writeUInt32BE(TIFF_HEADER_BYTES, DIRECTORY_POINTER_OFFSET);
  header.writeUInt16BE(1, TIFF_HEADER_BYTES);

  const entry = Buffer.alloc(ENTRY_BYTES);
  entry.writeUInt16BE(ORIENTATION_TAG);
  entry.writeUInt16BE(SHORT_TYPE, ENTRY_OFFSETS.type);
  entry.writeUInt32BE(1, ENTRY_OFFSETS.count);
  entry.writeUInt16BE(orientation, ENTRY_OFFSETS.value);

  const nullPointer = Buffer.alloc(NEXT_DIRECTORY_POINTER_BYTES);
  return Buffer.concat([Buffer.from(EXIF_IDENTIFIER), header, entry, nullPointer]);
}
