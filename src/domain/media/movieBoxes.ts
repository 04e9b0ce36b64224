/** Walks the boxes of an MP4 or MOV file by their headers, so media data is never read. */
import { decodeAscii, decodeUnsigned, type ByteSource } from './bytes';

interface ByteRange {
  start: number;
  end: number;
}

/** The range is the box's payload, without its header. */
export interface MovieBox extends ByteRange {
  type: string;
  /** The same four bytes as a number. A metadata item holds its key index there. */
  typeCode: number;
}

const HEADER_LENGTH = 8;
const EXTENDED_HEADER_LENGTH = 16;
/** This size field means that a 64-bit size follows the type. */
const EXTENDED_SIZE_MARKER = 1;
const MAX_SIBLING_COUNT = 256;
const MAX_PAYLOAD_LENGTH = 256;

async function readBox(source: ByteSource, { start, end }: ByteRange): Promise<MovieBox | null> {
  const header = await source.readBytes(start, EXTENDED_HEADER_LENGTH);
  const sizeField = decodeUnsigned(header.subarray(0, 4));
  const typeField = header.subarray(4, HEADER_LENGTH);
  const isExtended = sizeField === EXTENDED_SIZE_MARKER;
  const headerLength = isExtended ? EXTENDED_HEADER_LENGTH : HEADER_LENGTH;
  const declaredSize = isExtended ? decodeUnsigned(header.subarray(HEADER_LENGTH)) : sizeField;
  // Size 0 extends the box to the end of its parent.
  const size = declaredSize || end - start;
  if (size < headerLength || start + size > end) {
    return null;
  }
  return {
    type: decodeAscii(typeField),
    typeCode: decodeUnsigned(typeField),
    start: start + headerLength,
    end: start + size,
  };
}

/** Lists the boxes in the range, up to the first malformed one. */
export async function listBoxes(
  source: ByteSource,
  { start, end }: ByteRange,
): Promise<MovieBox[]> {
  const boxes: MovieBox[] = [];
  let offset = start;
  while (offset + HEADER_LENGTH <= end && boxes.length < MAX_SIBLING_COUNT) {
    const box = await readBox(source, { start: offset, end });
    if (!box) {
      break;
    }
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

/** Lists the children of the box of `parentType` among `boxes`. */
export async function listChildBoxes(
  source: ByteSource,
  boxes: MovieBox[],
  parentType: string,
): Promise<MovieBox[]> {
  const parent = boxes.find(({ type }) => type === parentType);
  return parent ? listBoxes(source, parent) : [];
}

/** Reads at most the first `MAX_PAYLOAD_LENGTH` bytes. */
export function readPayload(source: ByteSource, { start, end }: MovieBox): Promise<Uint8Array> {
  return source.readBytes(start, Math.min(end - start, MAX_PAYLOAD_LENGTH));
}
