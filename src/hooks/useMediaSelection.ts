import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportedMedia } from '@/domain/media/importedMedia';
import type { PickedAsset, PickRequest, PickSource } from '@/platform/MediaPicker';
import { usePlatformServices } from '@/platform/PlatformServices';
import { deleteTemporaryFiles } from '@/services/temporaryFiles';
import { showToast } from '@/services/toasts';
import { importAsset, listAssetUris } from '@/services/upload/mediaImport';
import { enqueueUploads } from '@/services/upload/uploadQueue';
import type { UploadInput } from '@/stores/uploadStore';

export interface MediaSelection {
  mediaList: ImportedMedia[];
  /** True from opening the picker until its last file is imported. */
  isPicking: boolean;
  pendingImportCount: number;
  /** Files of the latest pick that were left out. */
  unreadableCount: number;
  deniedSource: PickSource | null;
  dismissDenial: () => void;
  pickMedia: (request: PickRequest) => void;
  /** Adds the files of a pick during which Android closed the app. */
  recoverMedia: (maxCount: number) => void;
  removeMedia: (media: ImportedMedia) => void;
  enqueueMedia: (inputs: UploadInput[]) => void;
}

/** The files picked on one screen. Those not enqueued by the time it closes are deleted. */
export function useMediaSelection(): MediaSelection {
  const { t } = useTranslation();
  const services = usePlatformServices();
  const { fileTransfer, mediaPicker } = services;
  const [mediaList, setMediaList] = useState<ImportedMedia[]>([]);
  const [pendingImportCount, setPendingImportCount] = useState(0);
  const [unreadableCount, setUnreadableCount] = useState(0);
  const [deniedSource, setDeniedSource] = useState<PickSource | null>(null);
  /** The temporary files that this screen must delete, by media id. Null once it has closed. */
  const ownedFiles = useRef<Map<string, string[]> | null>(null);

  useEffect(() => {
    const urisByMediaId = new Map<string, string[]>();
    ownedFiles.current = urisByMediaId;
    return () => {
      ownedFiles.current = null;
      deleteTemporaryFiles(fileTransfer, [...urisByMediaId.values()].flat());
    };
  }, [fileTransfer]);

  async function addAsset(asset: PickedAsset): Promise<void> {
    const media = await importAsset(services, asset);
    if (!media) {
      setUnreadableCount((count) => count + 1);
    } else if (ownedFiles.current) {
      ownedFiles.current.set(media.id, media.temporaryUris);
      setMediaList((list) => [...list, media]);
    } else {
      deleteTemporaryFiles(fileTransfer, media.temporaryUris);
    }
  }

  async function addAssets(assets: PickedAsset[], maxCount: number): Promise<void> {
    // The document picker of older Android versions ignores the selection limit.
    if (assets.length > maxCount) {
      showToast(t('upload.tooMany', { count: maxCount }), 'error');
    }
    setUnreadableCount(0);
    // One at a time, because each conversion holds a full-resolution bitmap in memory.
    for (const [index, asset] of assets.entries()) {
      setPendingImportCount(assets.length - index);
      if (index < maxCount && ownedFiles.current) {
        await addAsset(asset);
      } else {
        deleteTemporaryFiles(fileTransfer, listAssetUris(asset));
      }
    }
    setPendingImportCount(0);
  }

  const pickMutation = useMutation({
    async mutationFn(request: PickRequest) {
      const assets = await mediaPicker.pickAssets(request);
      if (assets === 'denied') {
        setDeniedSource(request.source);
      } else {
        await addAssets(assets, request.maxCount);
      }
    },
  });

  const recoveryMutation = useMutation({
    mutationFn: async (maxCount: number) => addAssets(await mediaPicker.recoverAssets(), maxCount),
  });

  return {
    mediaList,
    isPicking: pickMutation.isPending || pendingImportCount > 0,
    pendingImportCount,
    unreadableCount,
    deniedSource,
    dismissDenial: () => setDeniedSource(null),
    pickMedia: pickMutation.mutate,
    recoverMedia: recoveryMutation.mutate,
    removeMedia({ id, temporaryUris }) {
      ownedFiles.current?.delete(id);
      deleteTemporaryFiles(fileTransfer, temporaryUris);
      setMediaList((list) => list.filter((media) => media.id !== id));
    },
    enqueueMedia(inputs) {
      // A second press while the screen closes finds nothing left to enqueue.
      const ownedInputs = inputs.filter(({ media }) => ownedFiles.current?.has(media.id));
      ownedInputs.forEach(({ media }) => ownedFiles.current?.delete(media.id));
      enqueueUploads(fileTransfer, ownedInputs);
    },
  };
}
