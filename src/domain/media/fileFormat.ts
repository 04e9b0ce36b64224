import { decodeAscii, type ByteSource } from './bytes';

export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'heif';
/** `movie` is MP4 or MOV. */
type FileFormat = ImageFormat | 'movie';

const SIGNATURE_LENGTH = 12;

// HEIF precedes movie, because both start with an ftyp box and only its brand differs.
const SIGNATURES: { format: FileFormat; pattern: RegExp }[] = [
  { format: 'jpeg', pattern: /^\xff\xd8\xff/ },
  { format: 'png', pattern: /^\x89PNG/ },
  { format: 'webp', pattern: /^RIFF.{4}WEBP/s },
  { format: 'heif', pattern: /^.{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1|avif)/s },
  { format: 'movie', pattern: /^.{4}(ftyp|moov|mdat|wide|free)/s },
];

/** Reads the signature, because Android can put HEIC bytes in a file named `.jpeg`. */
export async function detectFileFormat(source: ByteSource): Promise<FileFormat | undefined> {
  const signature = decodeAscii(await source.readBytes(0, SIGNATURE_LENGTH));
  return SIGNATURES.find(({ pattern }) => pattern.test(signature))?.format;
}
