import { describe, expect, it } from 'vitest';

import { createS3Storage } from '../../src/storage/s3Storage.ts';
import { defineStorageContract } from '../support/storageContract.ts';
import { s3Config } from './testBucket.ts';

describe('S3 storage', () => {
  defineStorageContract(createS3Storage(s3Config));

  it('rejects a write with a wrong secret key', async () => {
    const storage = createS3Storage({ ...s3Config, S3_SECRET_ACCESS_KEY: 'wrong' });

    const write = storage.write('photos/a/original', Buffer.from('bytes'));

    await expect(write).rejects.toMatchObject({ name: 'SignatureDoesNotMatch' });
  });
});
