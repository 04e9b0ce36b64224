import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, describe } from 'vitest';

import { createDiskStorage } from '../src/storage/diskStorage.ts';
import { defineStorageContract } from './support/storageContract.ts';

const directory = await mkdtemp(path.join(tmpdir(), 'lapful-storage-'));
afterAll(() => rm(directory, { recursive: true }));

describe('disk storage', () => defineStorageContract(createDiskStorage(directory)));
