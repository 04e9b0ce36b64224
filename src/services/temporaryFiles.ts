import type { FileTransfer } from '@/platform/FileTransfer';

export function deleteTemporaryFiles(fileTransfer: FileTransfer, uris: string[]): void {
  for (const uri of uris) {
    // The system clears the cache directory in time, so a failure needs no recovery.
    fileTransfer
      .deleteFile(uri)
      .catch((error: unknown) => console.warn(`failed to delete temporary file ${uri}`, error));
  }
}
