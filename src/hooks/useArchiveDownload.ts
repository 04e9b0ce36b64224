import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { FileTransfer, LocalFile } from '@/platform/FileTransfer';
import { usePlatformServices } from '@/platform/PlatformServices';
import { showErrorToast } from '@/services/toasts';
import { onSessionEnd } from '@/stores/sessionStore';

// Always the same name, so that each download replaces the previous one in the cache directory.
const ARCHIVE_FILE_NAME = 'lapful-export.zip';

interface ArchiveDownload {
  status: 'idle' | 'pending' | 'success' | 'error';
  progress: number;
  /** Opens the share sheet, after downloading the archive unless that is already done. */
  shareArchive: () => void;
  cancelDownload: () => void;
}

// Not straight after sharing: on Android the receiving app reads the file after the sheet closes.
function deleteOnSessionEnd(fileTransfer: FileTransfer, file: LocalFile): void {
  const unsubscribe = onSessionEnd(() => {
    unsubscribe();
    fileTransfer
      .deleteFile(file.uri)
      .catch((error: unknown) => console.warn(`failed to delete ${file.name}`, error));
  });
}

/** Leaving the screen cancels the download. */
export function useArchiveDownload(url: string): ArchiveDownload {
  const { fileTransfer, shareSheet } = usePlatformServices();
  const [progress, setProgress] = useState(0);
  const download = useMutation({
    mutationFn: ({ signal }: AbortController) =>
      fileTransfer.download({ url, fileName: ARCHIVE_FILE_NAME, signal, onProgress: setProgress }),
    onMutate: () => setProgress(0),
    onSuccess: (file) => deleteOnSessionEnd(fileTransfer, file),
    meta: { hasInlineError: true },
  });

  // `reset` clears the variables, so this cleanup also serves `cancelDownload`.
  const controller = download.variables;
  useEffect(() => () => controller?.abort(), [controller]);

  function openShareSheet(file: LocalFile): void {
    shareSheet.shareFile(file).catch(showErrorToast);
  }

  function shareArchive(): void {
    if (download.data) {
      openShareSheet(download.data);
    } else {
      download.mutate(new AbortController(), { onSuccess: openShareSheet });
    }
  }

  return { status: download.status, progress, shareArchive, cancelDownload: download.reset };
}
