/** MP4 and MOV files are trees of boxes: a size, a 4-character type and a body (ISO 14496-12). */

export const BOX_HEADER_BYTES = 8;
export const LARGE_BOX_HEADER_BYTES = 16;
export const BOX_TYPE_OFFSET = 4;
/** The type of a box that players skip. */
export const FREE_BOX_TYPE = 'free';
export const UINT32_BYTES = 4;
export const UINT64_BYTES = 8;

const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;
const MAX_CHILD_COUNT = 1000;

/** For each container, the children that playback needs. Any other child may hold a location. */
const PLAYBACK_CHILD_TYPES = new Map([
  ['moov', ['mvhd', 'trak', 'mvex']],
  ['mvex', ['mehd', 'trex']],
  ['trak', ['tkhd', 'tapt', 'edts', 'tref', 'mdia']],
  ['mdia', ['mdhd', 'hdlr', 'minf']],
  ['minf', ['vmhd', 'smhd', 'gmhd', 'nmhd', 'sthd', 'hmhd', 'hdlr', 'dinf', 'stbl']],
  [
    'stbl',
    [
      'stsd',
      'stts',
      'ctts',
      'cslg',
      'stss',
      'stps',
      'sdtp',
      'stsc',
      'stsz',
      'stco',
      'co64',
      'sgpd',
      'sbgp',
    ],
  ],
  ['moof', ['mfhd', 'traf']],
  ['traf', ['tfhd', 'tfdt', 'trun', 'sdtp', 'sgpd', 'sbgp']],
]);

export class InvalidVideoError extends Error {
  override readonly name = 'InvalidVideoError';
}

export interface BoxHeader {
  type: string;
  headerBytes: number;
  /** Includes the header. */
  sizeBytes: number;
}

export interface Box {
  type: string;
  header: Buffer;
  body: Buffer;
}

/** `remainingBytes` counts from the start of the box to the end of its parent. */
export function parseBoxHeader(bytes: Buffer, remainingBytes: number): BoxHeader {
  const size = bytes.readUInt32BE(0);
  const type = bytes.toString('latin1', BOX_TYPE_OFFSET, BOX_HEADER_BYTES);
  if (size === SIZE_IS_64_BIT) {
    const sizeBytes = readUint64(bytes, BOX_HEADER_BYTES);
    return { type, headerBytes: LARGE_BOX_HEADER_BYTES, sizeBytes };
  }
  const sizeBytes = size === SIZE_TO_END ? remainingBytes : size;
  return { type, headerBytes: BOX_HEADER_BYTES, sizeBytes };
}

export function isBoxComplete(
  { headerBytes, sizeBytes }: BoxHeader,
  remainingBytes: number,
): boolean {
  return sizeBytes >= headerBytes && sizeBytes <= remainingBytes;
}

export function readUint64(bytes: Buffer, offset: number): number {
  return Number(bytes.readBigUInt64BE(offset));
}

function listChildren(parent: Box): Box[] {
  const children: Box[] = [];
  let bytes = parent.body;
  while (bytes.length >= BOX_HEADER_BYTES) {
    const header = parseBoxHeader(bytes, bytes.length);
    if (!isBoxComplete(header, bytes.length)) {
      throw new InvalidVideoError(`${parent.type} box has an incomplete child`);
    }
    if (children.length === MAX_CHILD_COUNT) {
      throw new InvalidVideoError(`${parent.type} box has more than ${MAX_CHILD_COUNT} children`);
    }
    children.push({
      type: header.type,
      header: bytes.subarray(0, header.headerBytes),
      body: bytes.subarray(header.headerBytes, header.sizeBytes),
    });
    bytes = bytes.subarray(header.sizeBytes);
  }
  return children;
}

export function findChildren(parent: Box, type: string): Box[] {
  return listChildren(parent).filter((child) => child.type === type);
}

/** Returns the descendant at the path of box types. */
export function getBox(ancestor: Box, ...path: string[]): Box {
  return path.reduce((parent, type) => {
    const [child] = findChildren(parent, type);
    if (!child) {
      throw new InvalidVideoError(`${parent.type} box has no ${type} child`);
    }
    return child;
  }, ancestor);
}

/** Turns each descendant that playback does not need into a zeroed `free` box of the same size. */
export function eraseMetadataBoxes(parent: Box): void {
  const playbackTypes = PLAYBACK_CHILD_TYPES.get(parent.type);
  if (!playbackTypes) {
    return;
  }
  for (const child of listChildren(parent)) {
    if (playbackTypes.includes(child.type)) {
      eraseMetadataBoxes(child);
    } else {
      child.header.write(FREE_BOX_TYPE, BOX_TYPE_OFFSET);
      child.body.fill(0);
    }
  }
}
