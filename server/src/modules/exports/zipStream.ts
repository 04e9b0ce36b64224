import { PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';

import ZipStream from 'zip-stream';

// Lets the next read and its checksum overlap the current write, and makes each write large.
const OUTPUT_BUFFER_BYTES = 512 * 1024;

export interface ZipEntry {
  name: string;
  content: Readable;
  modifiedAt: Date;
}

async function addEntries(
  archive: ZipStream,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  const addEntry = promisify(archive.entry.bind(archive));
  for await (const { name, content, modifiedAt } of entries) {
    // When the output fails, zip-stream neither calls back nor closes the input.
    await Promise.all([
      addEntry(content, { name, date: modifiedAt }),
      finished(content, { signal }),
    ]).finally(() => content.destroy());
  }
  archive.finalize();
}

/** Streams a ZIP64 archive of uncompressed entries. Takes an entry once the previous one is read. */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const archive = new ZipStream({ store: true, forceZip64: true, forceLocalTime: true });
  const output = archive.pipe(new PassThrough({ highWaterMark: OUTPUT_BUFFER_BYTES }));
  const controller = new AbortController();
  output.on('close', () => controller.abort());
  addEntries(archive, entries, controller.signal).catch((error: Error) => output.destroy(error));
  return output;
}
