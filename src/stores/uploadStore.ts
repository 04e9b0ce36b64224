import { create } from 'zustand';

import { sumMediaBytes, type ImportedMedia } from '@/domain/media/importedMedia';
import type { Pet } from '@/network/generated';

export interface UploadInput {
  pet: Pet;
  media: ImportedMedia;
  caption?: string;
  galleryId?: string;
  /** Makes the photo the pet's cover once it is uploaded. */
  isCover?: boolean;
}

export interface Upload extends UploadInput {
  id: string;
  /** `delayed` is the backoff between two automatic attempts. */
  status: 'queued' | 'sending' | 'delayed' | 'done' | 'duplicate' | 'failed';
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

/** The visible state of the upload queue. Only `services/upload/uploadQueue` changes it. */
export const useUploadStore = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

export function updateUpload(id: string, update: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...update } : upload)),
  }));
}

export function isUploadActive({ status }: Upload): boolean {
  return status === 'queued' || status === 'sending' || status === 'delayed';
}

export function filterByPet(uploads: Upload[], petId: string): Upload[] {
  return uploads.filter(({ pet }) => pet.id === petId);
}

export function filterByStatus(uploads: Upload[], status: Upload['status']): Upload[] {
  return uploads.filter((upload) => upload.status === status);
}

/** Sums the active uploads under the quota of `pet`. An owner's pets share one quota. */
export function sumQueuedBytes(uploads: Upload[], pet: Pet): number {
  const sameQuotaUploads = uploads.filter(
    (upload) => upload.pet.id === pet.id || (upload.pet.role === 'owner' && pet.role === 'owner'),
  );
  return sumMediaBytes(sameQuotaUploads.filter(isUploadActive).map(({ media }) => media));
}
