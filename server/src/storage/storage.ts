import type { Readable } from 'node:stream';

/** Inclusive byte offsets, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files addressed by slash-separated keys, such as `photos/<uuid>/thumbnail`. */
export interface Storage {
  write(key: string, body: Buffer | Readable): Promise<void>;
  read(key: string): Promise<Buffer>;
  openStream(key: string, range?: ByteRange): Promise<Readable>;
  /** Deletes every file under `prefix/`. A missing prefix is not an error. */
  deletePrefix(prefix: string): Promise<void>;
}
