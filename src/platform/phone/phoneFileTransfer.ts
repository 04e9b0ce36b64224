import { File, FileMode, Paths, UploadType } from 'expo-file-system';

import type { FileTransfer } from '../FileTransfer';

export const phoneFileTransfer: FileTransfer = {
  upload: ({ url, fileUri, fields, headers, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),

  download: ({ url, fileName, signal, onProgress }) =>
    File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten / totalBytes),
    }),

  async deleteDownload(fileName) {
    const file = new File(Paths.cache, fileName);
    if (file.exists) {
      file.delete();
    }
  },

  async openFile(uri) {
    const file = new File(uri);
    return {
      sizeBytes: file.size,
      // File.slice would load the whole file.
      async readBytes(offset, length) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
    };
  },

  async writeBase64(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content, { encoding: 'base64' });
    return file;
  },

  deleteFile: async (uri) => new File(uri).delete(),
};
