/** The content of `metadata.json`. Columns are listed by name, so a new column is not exported. */
import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { getSingleRow, type Executor } from '../../db/database.ts';
import { galleries } from '../../db/schema/galleries.ts';
import { pets } from '../../db/schema/pets.ts';
import { reports } from '../../db/schema/reports.ts';
import { seats } from '../../db/schema/seats.ts';
import { users } from '../../db/schema/users.ts';
import type { ExportedPhoto } from './exportedPhotos.ts';

function getProfile(db: Executor, userId: string): Promise<object> {
  const { id, email, displayName, locale, createdAt } = users;
  return db
    .select({ id, email, displayName, locale, createdAt })
    .from(users)
    .where(eq(users.id, userId))
    .then(getSingleRow);
}

function listOwnPets(db: Executor, userId: string): Promise<object[]> {
  const { id, name, species, breed, birthday, joinedDate, coverPhotoId, createdAt } = pets;
  return db
    .select({ id, name, species, breed, birthday, joinedDate, coverPhotoId, createdAt })
    .from(pets)
    .where(eq(pets.ownerId, userId))
    .orderBy(createdAt);
}

function listOwnGalleries(db: Executor, userId: string): Promise<object[]> {
  const { id, petId, name, position, palette, audience } = galleries;
  return db
    .select({ id, petId, name, position, palette, audience })
    .from(galleries)
    .innerJoin(pets, eq(pets.id, galleries.petId))
    .where(eq(pets.ownerId, userId))
    .orderBy(pets.createdAt, position);
}

function listGivenSeats(db: Executor, userId: string): Promise<object[]> {
  const { id, petId, displayName, contact, level, status, createdAt, acceptedAt } = seats;
  const { viewAll, viewFamilyGalleries, contribute, seeCaptions, download } = seats;
  const permissions = { viewAll, viewFamilyGalleries, contribute, seeCaptions, download };
  return db
    .select({ id, petId, displayName, contact, level, status, permissions, createdAt, acceptedAt })
    .from(seats)
    .innerJoin(pets, eq(pets.id, seats.petId))
    .where(eq(pets.ownerId, userId))
    .orderBy(createdAt);
}

function listOwnReports(db: Executor, userId: string): Promise<object[]> {
  const { id, reason, note, status, createdAt, answeredAt } = reports;
  return db
    .select({ id, reason, note, status, createdAt, answeredAt })
    .from(reports)
    .where(eq(reports.reporterId, userId))
    .orderBy(createdAt);
}

function serializePhoto({ photo, petName, files }: ExportedPhoto): object {
  return {
    id: photo.id,
    files: files.map(({ entryName }) => entryName),
    petId: photo.petId,
    petName,
    galleryId: photo.galleryId,
    mediaType: photo.mediaType,
    status: photo.status,
    takenDate: photo.takenDate,
    takenTime: photo.takenTime,
    caption: photo.caption,
    createdAt: photo.createdAt,
  };
}

export async function createMetadataFile(
  { db, clock }: AppContext,
  userId: string,
  exportedPhotos: ExportedPhoto[],
): Promise<Buffer> {
  const metadata = {
    exportedAt: clock.now(),
    profile: await getProfile(db, userId),
    pets: await listOwnPets(db, userId),
    galleries: await listOwnGalleries(db, userId),
    photos: exportedPhotos.map(serializePhoto),
    seats: await listGivenSeats(db, userId),
    reports: await listOwnReports(db, userId),
  };
  return Buffer.from(JSON.stringify(metadata, null, 2));
}
