import type { LocalFile } from './FileTransfer';

export interface MediaLibrary {
  requestSavePermission(): Promise<boolean>;
  saveFile(file: LocalFile): Promise<void>;
}
