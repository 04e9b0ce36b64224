/** Importing this module creates a bucket for that test file, on the store that S3_ENDPOINT names. */
import { randomBytes } from 'node:crypto';

import { afterAll } from 'vitest';

import { s3ConfigSchema } from '../../src/storage/config.ts';
import { createS3Client } from '../../src/storage/s3Storage.ts';

export const s3Config = s3ConfigSchema.parse({
  ...process.env,
  STORAGE_DRIVER: 's3',
  S3_BUCKET: `lapful-test-${randomBytes(4).toString('hex')}`,
});

const client = await createS3Client(s3Config);
const Bucket = s3Config.S3_BUCKET;
await client.createBucket({ Bucket });

export async function listObjectKeys(Prefix?: string) {
  const { Contents = [] } = await client.listObjectsV2({ Bucket, Prefix });
  return Contents.map(({ Key }) => Key);
}

afterAll(async () => {
  const keys = await listObjectKeys();
  await Promise.all(keys.map((Key) => client.deleteObject({ Bucket, Key })));
  await client.deleteBucket({ Bucket });
});
