import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Storage } from './storage.ts';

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
      return file.createReadStream(range);
    },
    deletePrefix: (prefix) => rm(resolveKey(prefix), { recursive: true, force: true }),
  };
}
