import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { LocalFile } from '@/platform/FileTransfer';
import { usePlatformServices } from '@/platform/PlatformServices';
import { ARCHIVE_FILE_NAME } from '@/services/exportArchive';
import { showErrorToast } from '@/services/toasts';

interface ArchiveDownload {
  status: 'idle' | 'pending' | 'success' | 'error';
  progress: number;
  /** Opens the share sheet, after downloading the archive unless that is already done. */
  shareArchive: () => void;
  cancelDownload: () => void;
}

/** Leaving the screen cancels the download. */
export function useArchiveDownload(url: string): ArchiveDownload {
  const { fileTransfer, shareSheet } = usePlatformServices();
  const [progress, setProgress] = useState(0);
  const download = useMutation({
    mutationFn: ({ signal }: AbortController) =>
      fileTransfer.download({ url, fileName: ARCHIVE_FILE_NAME, signal, onProgress: setProgress }),
    onMutate: () => setProgress(0),
    meta: { skipsErrorToast: true },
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
