import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { loadDemoAlbums } from '../src/modules/demo/service.ts';
import {
  createDemoAlbum,
  createDemoDirectory,
  listDemoPets,
  loadDemoDirectory,
  writeManifest,
} from './support/demoDirectory.ts';
import {
  createJpeg,
  createSharedAlbum,
  createTestUser,
  listPhotoIds,
} from './support/factories.ts';
import { listStoredFiles, runQueuedJobs, testContext } from './support/testServer.ts';

const PARK_PHOTO = { file: 'park.jpg', takenDate: '2026-03-01' };
const SOFA_PHOTO = { file: 'sofa.jpg', takenDate: '2026-08-15' };

describe('the first load', () => {
  it('renders the bundled cat and dog albums', async () => {
    await loadDemoAlbums(testContext);

    expect(await listDemoPets(await createTestUser())).toMatchObject([
      { name: 'Maple', species: 'cat', photoCount: 12 },
      { name: 'Waffles', species: 'dog', photoCount: 12 },
    ]);
  });

  it('gives a photo its date and caption', async () => {
    const { viewer, photoId } = await createDemoAlbum({
      photos: [{ ...PARK_PHOTO, caption: 'Muddy paws' }],
    });

    const response = await viewer.get(`/photos/${photoId}`);

    expect(response.body).toMatchObject({ takenDate: '2026-03-01', caption: 'Muddy paws' });
  });

  it('creates the galleries in order, with their photos', async () => {
    const { viewer, pet } = await createDemoAlbum({
      galleries: [
        { name: 'Walks', palette: 'green' },
        { name: 'Naps', palette: 'purple' },
      ],
      photos: [PARK_PHOTO, { ...SOFA_PHOTO, gallery: 'Naps' }],
    });

    const response = await viewer.get(`/pets/${pet.id}/galleries`);

    expect(response.body.items).toMatchObject([
      { name: 'Walks', palette: 'green', photoCount: 0 },
      { name: 'Naps', palette: 'purple', photoCount: 1 },
    ]);
  });

  it('sets the cover that the manifest names', async () => {
    const { viewer, pet } = await createDemoAlbum({
      cover: 'park.jpg',
      photos: [PARK_PHOTO, SOFA_PHOTO],
    });

    const response = await viewer.get(`/photos/${pet.coverPhotoId}`);

    expect(response.body.takenDate).toBe('2026-03-01');
  });

  it('stores each photo once when two instances start together', async () => {
    const directory = await createDemoDirectory();
    const write = vi.spyOn(testContext.storage, 'write');

    await Promise.all([loadDemoDirectory(directory), loadDemoDirectory(directory)]);

    expect(write.mock.calls.filter(([key]) => key.endsWith('/original'))).toHaveLength(1);
  });
});

describe('a later load', () => {
  it('keeps the rows of an unchanged directory', async () => {
    const { directory, viewer, pet, photoId } = await createDemoAlbum();

    await loadDemoDirectory(directory);

    expect(await listPhotoIds(viewer, pet)).toEqual([photoId]);
  });

  it('replaces the albums when the manifest changes', async () => {
    const { directory, viewer } = await createDemoAlbum();
    await writeManifest(directory, [{ pet: { name: 'Olive', species: 'cat' } }]);

    await loadDemoDirectory(directory);

    expect(await listDemoPets(viewer)).toMatchObject([{ name: 'Olive' }]);
  });

  it('replaces the albums when only an image changes', async () => {
    const { directory, viewer, photoId } = await createDemoAlbum();
    await writeFile(path.join(directory, 'park.jpg'), await createJpeg());

    await loadDemoDirectory(directory);

    expect(await listDemoPets(viewer)).toMatchObject([
      { coverPhotoId: expect.not.stringMatching(photoId) },
    ]);
  });

  it('deletes the files of the replaced albums', async () => {
    await createDemoAlbum();
    await runQueuedJobs();
    const replacedFiles = await listStoredFiles();

    await loadDemoDirectory(await createDemoDirectory());
    await runQueuedJobs();

    const remainingFiles = await listStoredFiles();
    expect(replacedFiles.filter((filePath) => remainingFiles.includes(filePath))).toEqual([]);
  });

  it('removes the demos when the manifest has no album', async () => {
    const { directory, viewer } = await createDemoAlbum();
    await writeManifest(directory, []);

    await loadDemoDirectory(directory);

    expect(await listDemoPets(viewer)).toEqual([]);
  });

  it('keeps the albums of users', async () => {
    await createDemoAlbum();
    const { owner, pet, photo } = await createSharedAlbum();

    await loadDemoDirectory(await createDemoDirectory());

    expect(await listPhotoIds(owner, pet)).toEqual([photo.id]);
  });
});

describe('an invalid directory', () => {
  it.each([
    ['an unknown species', { pet: { name: 'Olive', species: 'owl' } }, 'albums[0].pet.species'],
    ['a misspelled field', { photos: [{ ...PARK_PHOTO, captoin: 'Mud' }] }, 'captoin'],
    ['a missing language', { photos: [{ ...PARK_PHOTO, caption: { en: 'Mud' } }] }, 'caption.es'],
    ['an unlisted cover', { cover: 'sofa.jpg' }, 'cover sofa.jpg matches no file'],
    ['an unlisted gallery', { photos: [{ ...PARK_PHOTO, gallery: 'Naps' }] }, 'gallery Naps of'],
    ['a repeated photo', { photos: [PARK_PHOTO, PARK_PHOTO] }, 'a photo with the same content'],
  ])('reports %s', async (_description, album, expectedMessage) => {
    const directory = await createDemoDirectory([album]);

    await expect(loadDemoDirectory(directory)).rejects.toThrow(expectedMessage);
  });

  it.each(['manifest.json', 'park.jpg'])('names a missing %s', async (fileName) => {
    const directory = await createDemoDirectory();
    const filePath = path.join(directory, fileName);
    await rm(filePath);

    await expect(loadDemoDirectory(directory)).rejects.toThrow(`Cannot load demo file ${filePath}`);
  });

  it.each(['manifest.json', 'park.jpg'])('names a malformed %s', async (fileName) => {
    const directory = await createDemoDirectory();
    const filePath = path.join(directory, fileName);
    await writeFile(filePath, 'plain text');

    await expect(loadDemoDirectory(directory)).rejects.toThrow(`Cannot load demo file ${filePath}`);
  });

  it('leaves no file of the images before the malformed one', async () => {
    const directory = await createDemoDirectory([{ photos: [PARK_PHOTO, SOFA_PHOTO] }]);
    await writeFile(path.join(directory, 'sofa.jpg'), 'plain text');
    const expectedFiles = await listStoredFiles();

    await expect(loadDemoDirectory(directory)).rejects.toThrow();

    expect(await listStoredFiles()).toEqual(expectedFiles);
  });

  it('keeps the previous albums', async () => {
    const { directory, viewer, pet, photoId } = await createDemoAlbum();
    await writeFile(path.join(directory, 'park.jpg'), 'plain text');

    await expect(loadDemoDirectory(directory)).rejects.toThrow();

    expect(await listPhotoIds(viewer, pet)).toEqual([photoId]);
  });
});
