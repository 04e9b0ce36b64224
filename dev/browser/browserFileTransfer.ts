import type { FileTransfer } from '@/platform/FileTransfer';
import axios from 'axios';

/** Local files are object URLs. */
export const browserFileTransfer: FileTransfer = {
  async upload({ url, fileUri, fields, headers, signal, onProgress }) {
    const { data: file } = await axios.get<Blob>(fileUri, { responseType: 'blob' });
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

  writeBase64: async (fileName, content) => ({
    uri: `data:application/octet-stream;base64,${content}`,
    name: fileName,
  }),

  deleteFile: async (uri) => URL.revokeObjectURL(uri),
};
