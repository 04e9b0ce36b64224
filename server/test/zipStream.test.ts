import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { describe, expect, it, vi } from 'vitest';

import { createZipStream, type ZipEntry } from '../src/modules/exports/zipStream.ts';

const CHUNK = Buffer.alloc(64 * 1024);

async function* generateEntries(contents: Iterable<Readable>): AsyncGenerator<ZipEntry> {
  for (const content of contents) {
    yield { name: 'photo.jpg', content, modifiedAt: new Date() };
  }
}

describe('createZipStream', () => {
  it('writes a ZIP64 end record', async () => {
    const bytes = await buffer(createZipStream(generateEntries([Readable.from(CHUNK)])));

    expect(bytes.includes('PK\x06\x06')).toBe(true);
  });

  it('has one input open at a time', async () => {
    const inputs: Readable[] = [];
    const openCounts: number[] = [];
    function* generateInputs() {
      while (inputs.length < 3) {
        const input = Readable.from([CHUNK, CHUNK]);
        inputs.push(input);
        openCounts.push(inputs.filter(({ destroyed }) => !destroyed).length);
        yield input;
      }
    }

    await buffer(createZipStream(generateEntries(generateInputs())));

    expect(openCounts).toEqual([1, 1, 1]);
  });

  it('reads less than 8 MB ahead of its consumer in a 64 MB input', async () => {
    let bufferedBytes = 0;
    let maxBufferedBytes = 0;
    function* generateChunks() {
      for (let index = 0; index < 1024; index += 1) {
        bufferedBytes += CHUNK.length;
        yield CHUNK;
      }
    }

    for await (const chunk of createZipStream(generateEntries([Readable.from(generateChunks())]))) {
      await new Promise(setImmediate);
      maxBufferedBytes = Math.max(maxBufferedBytes, bufferedBytes);
      bufferedBytes -= chunk.length;
    }

    expect(maxBufferedBytes).toBeLessThan(8_000_000);
  });

  it('fails with the error of an input', async () => {
    const input = new Readable({
      read() {
        this.destroy(new Error('EIO'));
      },
    });

    await expect(buffer(createZipStream(generateEntries([input])))).rejects.toThrow('EIO');
  });

  it('closes the open input when it is destroyed', async () => {
    const input = new PassThrough();

    createZipStream(generateEntries([input])).destroy();

    await vi.waitFor(() => expect(input.destroyed).toBe(true));
  });
});
