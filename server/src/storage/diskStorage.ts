import { mkdir, open, opendir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { max } from 'date-fns/max';

import type { Storage } from './storage.ts';

// Each chunk is a round trip to the thread pool, which slows an export at the default of 64 KiB.
const READ_CHUNK_BYTES = 512 * 1024;

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

async function getLatestModificationTime(directory: string): Promise<Date> {
  const names = await readdir(directory, { recursive: true });
  const paths = [directory, ...names.map((name) => path.join(directory, name))];
  const stats = await Promise.all(paths.map((entryPath) => stat(entryPath)));
  return max(stats.map(({ mtime }) => mtime));
}

export function createDiskStorage(rootDirectory: string): Storage {
  const resolveKey = (key: string): string => path.join(rootDirectory, key);
  return {
    async write(key, body) {
      await mkdir(path.dirname(resolveKey(key)), { recursive: true, mode: 0o700 });
      await writeFile(resolveKey(key), body, { flush: true });
    },
    read: (key) => readFile(resolveKey(key)),
    async openStream(key, range) {
      const file = await open(resolveKey(key));
      return file.createReadStream({ ...range, highWaterMark: READ_CHUNK_BYTES });
    },
    deletePrefix: (prefix) => rm(resolveKey(prefix), { recursive: true, force: true }),
    async *listPrefixes(parentPrefix) {
      const directory = await opendir(resolveKey(parentPrefix)).catch(ignoreMissingFile);
      for await (const entry of directory ?? []) {
        if (entry.isDirectory()) {
          yield `${parentPrefix}/${entry.name}`;
        }
      }
    },
    getLastWriteTime: (prefix) =>
      getLatestModificationTime(resolveKey(prefix)).catch(ignoreMissingFile),
  };
}
