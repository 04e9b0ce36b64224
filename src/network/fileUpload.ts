import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { API_URL } from '@/config/apiUrl';
import type { FileTransfer, TransferControls } from '@/platform/FileTransfer';

import { client } from './generated/client.gen';
import { getAuthorizationHeader } from './tokenRefresh';

interface FilePost extends TransferControls {
  path: string;
  fileUri: string;
  fields?: Record<string, string | number | null | undefined>;
  headers?: Record<string, string>;
}

function serializeFields(fields: FilePost['fields'] = {}): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [name, String(value)]),
  );
}

/**
 * Posts a multipart body. axios would hold the whole file in memory, so `fileTransfer` streams it,
 * as an axios adapter: token refresh and errors then work as for any other request.
 */
export async function postFile<Result>(
  fileTransfer: FileTransfer,
  { path, fields, headers, ...transfer }: FilePost,
): Promise<Result> {
  const url = `${API_URL}${path}`;

  async function streamFile(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const { status, body } = await fileTransfer
      .upload({
        ...transfer,
        url,
        fields: serializeFields(fields),
        headers: { ...headers, Authorization: String(config.headers.Authorization) },
      })
      .catch((error: unknown) => {
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
      });
    const response = { status, statusText: '', headers: {}, data: body, config };
    if (!config.validateStatus?.(status)) {
      const message = `POST ${path} failed with status ${status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }

  const { data } = await client.instance.post<Result>(url, undefined, {
    adapter: streamFile,
    headers: { Authorization: getAuthorizationHeader() },
    signal: transfer.signal,
  });
  return data;
}
