/** The in-memory upload queue. It outlives any screen, and ends with the session. */
import { onlineManager } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { getErrorCode, isTransientError } from '@/network/errors';
import type { Pet } from '@/network/generated';
import type { FileTransfer } from '@/platform/FileTransfer';
import { deleteTemporaryFiles } from '@/services/temporaryFiles';
import { showToast } from '@/services/toasts';
import { onSessionEnd } from '@/stores/sessionStore';
import {
  filterByPet,
  filterByStatus,
  isUploadActive,
  updateUpload,
  useUploadStore,
  type Upload,
  type UploadInput,
} from '@/stores/uploadStore';

import { cancelAlbumRefresh, refreshAlbum, scheduleAlbumRefresh } from './albumRefresh';
import { createUploadSender, type UploadSender } from './uploadSender';

const MAX_CONCURRENT_UPLOADS = 3;
const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000, 32_000];

/** The part of an upload that no screen displays. */
interface UploadTask {
  send: UploadSender;
  deleteFiles: () => void;
  abortController: AbortController;
  retryCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
  /** A failed upload stays listed, and must not count in the toast of a later batch. */
  isAnnounced: boolean;
}

const tasksById = new Map<string, UploadTask>();

function getUploads(): Upload[] {
  return useUploadStore.getState().uploads;
}

function getTask(id: string): UploadTask {
  const task = tasksById.get(id);
  if (!task) {
    throw new Error(`upload ${id} is not in the queue`);
  }
  return task;
}

function discardUploads(uploads: Upload[]): void {
  for (const { id, pet } of uploads) {
    const task = tasksById.get(id);
    clearTimeout(task?.retryTimer);
    task?.abortController.abort();
    task?.deleteFiles();
    tasksById.delete(id);
    cancelAlbumRefresh(pet.id);
  }
  useUploadStore.setState({ uploads: getUploads().filter(({ id }) => tasksById.has(id)) });
}

function showBatchToast(pet: Pet, uploads: Upload[]): void {
  const doneCount = filterByStatus(uploads, 'done').length;
  const failedCount = filterByStatus(uploads, 'failed').length;
  if (failedCount > 0) {
    showToast(i18n.t('upload.queue.failed', { count: failedCount }), 'error');
  } else if (doneCount > 0) {
    const key = pet.role === 'owner' ? 'upload.queue.added' : 'upload.queue.sent';
    showToast(i18n.t(key, { count: doneCount, name: pet.ownerName }));
  }
}

/** Once the pet has no active upload, only those that were not added stay listed. */
function finishBatchIfIdle(pet: Pet): void {
  const uploads = filterByPet(getUploads(), pet.id);
  if (!uploads.some(isUploadActive)) {
    const batch = uploads.filter(({ id }) => !getTask(id).isAnnounced);
    for (const { id } of batch) {
      getTask(id).isAnnounced = true;
    }
    showBatchToast(pet, batch);
    discardUploads(filterByStatus(uploads, 'done'));
    refreshAlbum(pet.id);
  }
}

function handleFailure(id: string, error: unknown): void {
  const task = getTask(id);
  const retryDelayMs = RETRY_DELAYS_MS[task.retryCount];
  if (isTransientError(error) && retryDelayMs !== undefined) {
    task.retryCount += 1;
    task.retryTimer = setTimeout(() => requeueUpload(id), retryDelayMs);
    updateUpload(id, { status: 'delayed', progress: 0 });
  } else {
    const status = getErrorCode(error) === 'duplicate_photo' ? 'duplicate' : 'failed';
    updateUpload(id, { status, error });
  }
}

async function runUpload({ id, pet }: Upload): Promise<void> {
  const { send, abortController } = getTask(id);
  const { signal } = abortController;
  updateUpload(id, { status: 'sending' });
  try {
    await send({ signal, onProgress: (progress) => updateUpload(id, { progress }) });
    updateUpload(id, { status: 'done' });
    scheduleAlbumRefresh(pet.id);
  } catch (error) {
    if (signal.aborted) {
      return;
    }
    handleFailure(id, error);
  }
  finishBatchIfIdle(pet);
  startQueuedUploads();
}

function startQueuedUploads(): void {
  if (!onlineManager.isOnline()) {
    return;
  }
  const freeSlotCount = MAX_CONCURRENT_UPLOADS - filterByStatus(getUploads(), 'sending').length;
  for (const upload of filterByStatus(getUploads(), 'queued').slice(0, freeSlotCount)) {
    void runUpload(upload);
  }
}

function requeueUpload(id: string): void {
  updateUpload(id, { status: 'queued', progress: 0, error: undefined });
  startQueuedUploads();
}

/** The queue takes over each input's temporary files. */
export function enqueueUploads(fileTransfer: FileTransfer, inputs: UploadInput[]): void {
  for (const input of inputs) {
    tasksById.set(input.media.id, {
      send: createUploadSender(fileTransfer, input),
      deleteFiles: () => deleteTemporaryFiles(fileTransfer, input.media.temporaryUris),
      abortController: new AbortController(),
      retryCount: 0,
      isAnnounced: false,
    });
  }
  const newUploads = inputs.map((input): Upload => ({
    ...input,
    id: input.media.id,
    status: 'queued',
    progress: 0,
  }));
  useUploadStore.setState({ uploads: [...getUploads(), ...newUploads] });
  startQueuedUploads();
}

/** Restarts failed or delayed uploads, each with a fresh backoff. */
export function retryUploads(uploads: Upload[]): void {
  for (const { id } of uploads) {
    const task = getTask(id);
    clearTimeout(task.retryTimer);
    task.retryCount = 0;
    task.isAnnounced = false;
    requeueUpload(id);
  }
}

/** Only the user chooses the new gallery, because it can widen the photos' audience. */
export function retryUploadsInGallery(
  fileTransfer: FileTransfer,
  uploads: Upload[],
  galleryId: string | undefined,
): void {
  for (const upload of uploads) {
    updateUpload(upload.id, { galleryId });
    getTask(upload.id).send = createUploadSender(fileTransfer, { ...upload, galleryId });
  }
  retryUploads(uploads);
}

/** Cancels the uploads that are active, and dismisses the others. */
export function removeUploads(uploads: Upload[]): void {
  discardUploads(uploads);
  const cancelledPets = new Map(uploads.filter(isUploadActive).map(({ pet }) => [pet.id, pet]));
  cancelledPets.forEach(finishBatchIfIdle);
  startQueuedUploads();
}

/** For an album that the user can no longer open, so nothing is announced or refetched. */
export function discardPetUploads(petId: string): void {
  discardUploads(filterByPet(getUploads(), petId));
  startQueuedUploads();
}

onlineManager.subscribe((isOnline) => {
  if (isOnline) {
    retryUploads(
      getUploads().filter(({ status, error }) => status === 'delayed' || isTransientError(error)),
    );
    startQueuedUploads();
  }
});

onSessionEnd(() => discardUploads(getUploads()));
