/** Random access to a file that may be too large to hold in memory. */
export interface ByteSource {
  sizeBytes: number;
  /** Resolves to fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export function decodeAscii(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/** Decodes a big-endian unsigned integer of any width. */
export function decodeUnsigned(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}
