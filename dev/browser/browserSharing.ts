import type { LocalFile } from '@/platform/FileTransfer';
import type { MediaLibrary } from '@/platform/MediaLibrary';
import type { ShareSheet } from '@/platform/ShareSheet';

import { isMediaPermissionDenied } from './browserMediaPermission';

async function saveAsDownload({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const browserShareSheet: ShareSheet = {
  shareText: async (text) => window.alert(text),
  shareFile: saveAsDownload,
};

export const browserMediaLibrary: MediaLibrary = {
  requestSavePermission: async () => !isMediaPermissionDenied(),
  saveFile: saveAsDownload,
};
