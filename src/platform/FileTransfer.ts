import type { ByteSource } from '@/domain/media/bytes';

export interface LocalFile {
  uri: string;
  name: string;
}

export interface TransferControls {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

interface TransferRequest extends TransferControls {
  url: string;
}

interface UploadRequest extends TransferRequest {
  fileUri: string;
  fields: Record<string, string>;
  headers: Record<string, string>;
}

/** Streams files between the cache directory and the server, without holding them in memory. */
export interface FileTransfer {
  /** Posts `fields` and the part `file`. Resolves for any HTTP status; rejects without a response. */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Rejects unless the status is 2xx. */
  download(request: TransferRequest & { fileName: string }): Promise<LocalFile>;
  /** Does nothing if no file of that name was downloaded. */
  deleteDownload(fileName: string): Promise<void>;
  openFile(uri: string): Promise<ByteSource>;
  writeBase64(fileName: string, content: string): Promise<LocalFile>;
  deleteFile(uri: string): Promise<void>;
}
