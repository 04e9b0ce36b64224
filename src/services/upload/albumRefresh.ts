import { invalidatePet } from '@/query/invalidation';

const REFRESH_DELAY_MS = 2000;

const timersByPetId = new Map<string, ReturnType<typeof setTimeout>>();

export function cancelAlbumRefresh(petId: string): void {
  clearTimeout(timersByPetId.get(petId));
  timersByPetId.delete(petId);
}

export function refreshAlbum(petId: string): void {
  cancelAlbumRefresh(petId);
  void invalidatePet(petId);
}

/** Uploads that finish within `REFRESH_DELAY_MS` of the first share one refetch. */
export function scheduleAlbumRefresh(petId: string): void {
  if (!timersByPetId.has(petId)) {
    const timer = setTimeout(() => refreshAlbum(petId), REFRESH_DELAY_MS);
    timersByPetId.set(petId, timer);
  }
}
