import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { getSingleRow } from '../../src/db/database.ts';
import type { Locale } from '../../src/locale.ts';
import { loadDemoAlbums } from '../../src/modules/demo/service.ts';
import type { Pet } from '../../src/modules/pets/schemas.ts';
import { createJpeg, createTestUser, listPhotoIds, type TestUser } from './factories.ts';
import { testContext } from './testServer.ts';

const DEFAULT_ALBUM = {
  pet: { name: 'Pepper', species: 'dog' },
  cover: 'park.jpg',
  photos: [{ file: 'park.jpg', takenDate: '2026-03-01' }],
};

/** Each item of `albums` overrides fields of an album whose one photo is `park.jpg`. */
export async function writeManifest(directory: string, albums: object[]) {
  const manifest = { albums: albums.map((album) => ({ ...DEFAULT_ALBUM, ...album })) };
  await writeFile(path.join(directory, 'manifest.json'), JSON.stringify(manifest));
}

/** A temporary directory with a manifest, `park.jpg` and `sofa.jpg`. */
export async function createDemoDirectory(albums: object[] = [{}]) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lapful-demo-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeManifest(directory, albums);
  await writeFile(path.join(directory, 'park.jpg'), await createJpeg());
  await writeFile(path.join(directory, 'sofa.jpg'), await createJpeg());
  return directory;
}

export function loadDemoDirectory(directory: string) {
  const config = { ...testContext.config, DEMO_DIRECTORY: directory };
  return loadDemoAlbums({ ...testContext, config });
}

export async function listDemoPets(viewer: TestUser): Promise<Pet[]> {
  const response = await viewer.get('/pets').expect(200);
  return response.body.items.filter((pet: Pet) => pet.isDemo);
}

/** Loads one demo album and returns it as a new user sees it. */
export async function createDemoAlbum(album: object = {}, viewerLocale: Locale = 'en') {
  const directory = await createDemoDirectory([album]);
  await loadDemoDirectory(directory);
  const viewer = await createTestUser({ locale: viewerLocale });
  const pet = getSingleRow(await listDemoPets(viewer));
  const photoId = getSingleRow(await listPhotoIds(viewer, pet));
  return { directory, viewer, pet, photoId };
}
