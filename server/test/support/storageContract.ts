import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

import { beforeEach, expect, it } from 'vitest';

import type { Storage } from '../../src/storage/storage.ts';

/** Defines the tests that every storage driver must pass. */
export function defineStorageContract(storage: Storage) {
  const body = Buffer.from('0123456789');
  let prefix: string;

  beforeEach(() => {
    prefix = `contract-${randomUUID()}`;
    return () => storage.deletePrefix(prefix);
  });

  it('reads a written buffer', async () => {
    await storage.write(`${prefix}/a/file`, body);

    expect(await storage.read(`${prefix}/a/file`)).toEqual(body);
  });

  it('streams a written stream of 12 MB', async () => {
    const chunks = Array.from({ length: 12 }, () => randomBytes(1_000_000));
    await storage.write(`${prefix}/a/file`, Readable.from(chunks));

    const actualBytes = await buffer(await storage.openStream(`${prefix}/a/file`));

    expect(actualBytes.equals(Buffer.concat(chunks))).toBe(true);
  });

  it('streams an inclusive range', async () => {
    await storage.write(`${prefix}/a/file`, body);

    const stream = await storage.openStream(`${prefix}/a/file`, { start: 2, end: 5 });

    expect(await text(stream)).toBe('2345');
  });

  it('replaces an existing file', async () => {
    await storage.write(`${prefix}/a/file`, body);

    await storage.write(`${prefix}/a/file`, Buffer.from('new'));

    expect(String(await storage.read(`${prefix}/a/file`))).toBe('new');
  });

  it('rejects a write whose source fails', async () => {
    async function* generateFailingBody() {
      yield body;
      throw new Error('source failed');
    }

    const write = storage.write(`${prefix}/a/file`, Readable.from(generateFailingBody()));

    await expect(write).rejects.toThrow('source failed');
  });

  it.each(['read', 'openStream'] as const)('rejects %s of a missing key', async (method) => {
    await expect(storage[method](`${prefix}/a/missing`)).rejects.toThrow();
  });

  it('deletes the files under a prefix', async () => {
    await storage.write(`${prefix}/a/nested/file`, body);

    await storage.deletePrefix(`${prefix}/a`);

    await expect(storage.read(`${prefix}/a/nested/file`)).rejects.toThrow();
  });

  it('keeps a prefix that only starts like the deleted one', async () => {
    await storage.write(`${prefix}/ab/file`, body);

    await storage.deletePrefix(`${prefix}/a`);

    expect(await storage.read(`${prefix}/ab/file`)).toEqual(body);
  });

  it('lists each prefix one level below a parent once', async () => {
    for (const key of ['a/first', 'a/second', 'b/nested/file', 'file']) {
      await storage.write(`${prefix}/${key}`, body);
    }

    const prefixes = await Readable.from(storage.listPrefixes(prefix)).toArray();

    expect(prefixes.sort()).toEqual([`${prefix}/a`, `${prefix}/b`]);
  });

  it('lists nothing below a missing parent', async () => {
    expect(await Readable.from(storage.listPrefixes(prefix)).toArray()).toEqual([]);
  });

  it('reports the time of the last write under a prefix', async () => {
    await storage.write(`${prefix}/a/file`, body);

    const lastWriteTime = await storage.getLastWriteTime(`${prefix}/a`);

    expect(Math.abs(Date.now() - Number(lastWriteTime))).toBeLessThan(60_000);
  });

  it('reports no write time for a missing prefix', async () => {
    expect(await storage.getLastWriteTime(prefix)).toBeUndefined();
  });
}
