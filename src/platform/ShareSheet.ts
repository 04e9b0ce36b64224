import type { LocalFile } from './FileTransfer';

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}
