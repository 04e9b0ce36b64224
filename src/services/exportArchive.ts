import type { FileTransfer } from '@/platform/FileTransfer';

/** Always the same name, so that each download replaces the previous one in the cache directory. */
export const ARCHIVE_FILE_NAME = 'lapful-export.zip';

/** Not for use after sharing: on Android the receiving app reads the file after the sheet closes. */
export function deleteExportArchive(fileTransfer: FileTransfer): void {
  fileTransfer
    .deleteDownload(ARCHIVE_FILE_NAME)
    .catch((error: unknown) => console.warn(`failed to delete ${ARCHIVE_FILE_NAME}`, error));
}
