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
  /** Yields the prefixes one level below `parentPrefix`, such as `photos/<uuid>`. */
  listPrefixes(parentPrefix: string): AsyncIterable<string>;
  /** Returns the time of the latest write under `prefix/`, or undefined for a missing prefix. */
  getLastWriteTime(prefix: string): Promise<Date | undefined>;
}
