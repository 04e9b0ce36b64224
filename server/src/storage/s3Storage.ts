import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import type { ListObjectsV2CommandOutput, S3 } from '@aws-sdk/client-s3';
import { max } from 'date-fns/max';

import type { S3Config } from './config.ts';
import type { ByteRange, Storage } from './storage.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
// Longer than the HTTP server's idle timeout, because a paused video leaves its socket idle.
const IDLE_SOCKET_TIMEOUT_MS = 150_000;

// The SDK is imported on demand, so that a server with disk storage never loads it.
export async function createS3Client(config: S3Config): Promise<S3> {
  const sdk = await import('@aws-sdk/client-s3');
  return new sdk.S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Many S3-compatible stores reject the SDK's optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: IDLE_SOCKET_TIMEOUT_MS,
      // Each playing video holds a socket, so the default of 50 would queue thumbnails behind them.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

export function createS3Storage(config: S3Config): Storage {
  const Bucket = config.S3_BUCKET;
  const pendingClient = createS3Client(config);

  async function* listPages(
    prefix: string,
    delimiter?: string,
  ): AsyncGenerator<ListObjectsV2CommandOutput> {
    const { paginateListObjectsV2 } = await import('@aws-sdk/client-s3');
    yield* paginateListObjectsV2(
      { client: await pendingClient },
      { Bucket, Prefix: `${prefix}/`, Delimiter: delimiter },
    );
  }

  async function openStream(key: string, range?: ByteRange): Promise<Readable> {
    const client = await pendingClient;
    const { Body } = await client.getObject({
      Bucket,
      Key: key,
      Range: range && `bytes=${range.start}-${range.end}`,
    });
    if (!(Body instanceof Readable)) {
      throw new Error(`response for key ${key} has no body stream`);
    }
    return Body;
  }

  return {
    async write(key, body) {
      const { Upload } = await import('@aws-sdk/lib-storage');
      const client = await pendingClient;
      await new Upload({ client, params: { Bucket, Key: key, Body: body } }).done();
    },
    read: async (key) => buffer(await openStream(key)),
    openStream,
    async deletePrefix(prefix) {
      const client = await pendingClient;
      for await (const { Contents = [] } of listPages(prefix)) {
        await Promise.all(Contents.map(({ Key }) => client.deleteObject({ Bucket, Key })));
      }
    },
    async *listPrefixes(parentPrefix) {
      for await (const { CommonPrefixes = [] } of listPages(parentPrefix, '/')) {
        yield* CommonPrefixes.flatMap(({ Prefix }) => Prefix?.replace(/\/$/, '') ?? []);
      }
    },
    async getLastWriteTime(prefix) {
      const writeTimes: Date[] = [];
      for await (const { Contents = [] } of listPages(prefix)) {
        writeTimes.push(...Contents.flatMap(({ LastModified }) => LastModified ?? []));
      }
      return writeTimes.length > 0 ? max(writeTimes) : undefined;
    },
  };
}
