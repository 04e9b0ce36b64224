import { PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

// Lets the next read and its checksum overlap the current write, and makes each write large.
const OUTPUT_BUFFER_BYTES = 512 * 1024;

export interface ZipEntry {
  name: string;
  content: Readable;
  modifiedAt: Date;
}

async function addEntries(
  zipFile: ZipFile,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { name, content, modifiedAt } of entries) {
    // A DOS timestamp has no time zone. yazl's default Unix timestamp throws for a date before 1970.
    const options = { compress: false, mtime: modifiedAt, forceDosTimestamp: true };
    zipFile.addReadStream(content, name, options);
    // yazl neither listens for an input's errors nor closes the input when the output fails.
    await finished(content, { signal }).finally(() => content.destroy());
  }
  zipFile.end({ forceZip64Format: true, comment: '' });
}

/** Streams a ZIP64 archive of uncompressed entries. Takes an entry once the previous one is read. */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough({ highWaterMark: OUTPUT_BUFFER_BYTES }));
  const controller = new AbortController();
  output.on('close', () => controller.abort());
  addEntries(zipFile, entries, controller.signal).catch((error: Error) => output.destroy(error));
  return output;
}
