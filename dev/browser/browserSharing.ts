import type { LocalFile } from '@/platform/FileTransfer';
import type { MediaLibrary } from '@/platform/MediaLibrary';
import type { ShareSheet } from '@/platform/ShareSheet';

async function saveAsDownload({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const browserShareSheet: ShareSheet = {
  shareText: async (text) => window.alert(text),
  shareFile: saveAsDownload,
};

export const browserMediaLibrary: MediaLibrary = {
  requestSavePermission: async () => true,
  saveFile: saveAsDownload,
};
