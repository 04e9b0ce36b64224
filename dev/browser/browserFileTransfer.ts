import type { FileTransfer } from '@/platform/FileTransfer';
import axios from 'axios';

async function readBlob(uri: string): Promise<Blob> {
  return (await axios.get<Blob>(uri, { responseType: 'blob' })).data;
}

/** Local files are object URLs. */
export const browserFileTransfer: FileTransfer = {
  async upload({ url, fileUri, fields, headers, signal, onProgress }) {
    const file = await readBlob(fileUri);
    const response = await axios.postForm<string>(
      url,
      { ...fields, file },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      },
    );
    return { status: response.status, body: response.data };
  },

  async download({ url, fileName, signal, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return { uri: URL.createObjectURL(data), name: fileName };
  },

  // A download is held in memory, and never reaches the disk.
  deleteDownload: async () => undefined,

  async openFile(uri) {
    const file = await readBlob(uri);
    return {
      sizeBytes: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },

  writeBase64: async (fileName, content) => ({
    uri: `data:application/octet-stream;base64,${content}`,
    name: fileName,
  }),

  deleteFile: async (uri) => URL.revokeObjectURL(uri),
};
