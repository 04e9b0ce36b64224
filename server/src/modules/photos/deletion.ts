import { sql, type SQL } from 'drizzle-orm';

import type { Transaction } from '../../db/database.ts';
import { lockPetOwners } from '../../db/locks.ts';
import { pets } from '../../db/schema/pets.ts';
import { photos, type PhotoRow } from '../../db/schema/photos.ts';
import { users } from '../../db/schema/users.ts';
import { enqueueFileDeletion } from '../media/jobs.ts';

type DeletedPhoto = Pick<PhotoRow, 'petId' | 'uploaderId' | 'sizeBytes' | 'storageKey'>;

async function releaseStorage(tx: Transaction, deletedPhotos: DeletedPhoto[]): Promise<void> {
  const petIds = sql.param(deletedPhotos.map(({ petId }) => petId));
  const sizes = sql.param(deletedPhotos.map(({ sizeBytes }) => sizeBytes));
  await tx.execute(sql`
    update ${users} set storage_used_bytes = storage_used_bytes - released.size_bytes
    from (
      select ${pets.ownerId}, sum(deleted.size_bytes) as size_bytes
      from unnest(${petIds}::uuid[], ${sizes}::bigint[]) as deleted (pet_id, size_bytes)
      join ${pets} on ${pets.id} = deleted.pet_id
      group by ${pets.ownerId}
    ) released
    where ${users.id} = released.owner_id`);
}

/** The only way that photos are deleted: rows, their owners' usage and their files go together. */
export async function deletePhotoRows(
  tx: Transaction,
  ...conditions: [SQL, ...SQL[]]
): Promise<DeletedPhoto[]> {
  const condition = sql.join(conditions, sql` and `);
  await lockPetOwners(tx, tx.select({ id: photos.petId }).from(photos).where(condition));
  const deletedPhotos = await tx.delete(photos).where(condition).returning({
    petId: photos.petId,
    uploaderId: photos.uploaderId,
    sizeBytes: photos.sizeBytes,
    storageKey: photos.storageKey,
  });
  await releaseStorage(tx, deletedPhotos);
  const prefixes = deletedPhotos.map(({ storageKey }) => storageKey);
  await enqueueFileDeletion(tx, prefixes);
  return deletedPhotos;
}
