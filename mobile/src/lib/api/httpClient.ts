import { errorSchema } from '@field-guide/core';
import axios, { isAxiosError } from 'axios';

import { ApiError, noConnection, timedOut } from './ApiError';
import type { ApiClient, ApiRequest, Caller, PickedFile } from './types';

export const DEFAULT_TIMEOUT_MS = 30_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

async function formWith({ uri, name, mimeType, file }: PickedFile): Promise<FormData> {
  const form = new FormData();
  if (file) {
    form.append('file', file, name);
  } else if (/^(blob|data):/.test(uri)) {
    form.append('file', await (await fetch(uri)).blob(), name);
  } else {
    // React Native percent-encodes a part's file name, and leaves a field's text as it is.
    form.append('name', name);
    // Its FormData streams a part of this shape from the disk.
    const part = { uri, name, type: mimeType ?? 'application/octet-stream' };
    form.append('file', part as unknown as Blob);
  }
  return form;
}

function jsonOf(data: string | ArrayBuffer): unknown {
  try {
    return JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data));
  } catch (error) {
    throw noConnection(error);
  }
}

/** Throws for a refusal, and for a page that came in place of the server's answer. */
export function checkAnswer(
  status: number,
  contentType: unknown,
  body: () => string | ArrayBuffer,
) {
  if (status >= 300) {
    const { data: refusal, error } = errorSchema.safeParse(jsonOf(body()));
    if (!refusal) throw noConnection(error);
    throw new ApiError(status, refusal.code, refusal.message, refusal.current);
  }
  if (String(contentType).includes('text/html')) throw noConnection();
}

export function urlOf({ server }: Caller, { path, query }: ApiRequest): string {
  // Paths also come out of records, and the token must go to this server alone.
  if (!path.startsWith('/')) throw new ApiError(404, 'not_found', 'That file was not found.');
  return axios.getUri({ url: server + path, params: query });
}

export const httpClient: ApiClient = async (caller, request) => {
  const { method, body, upload, wantsBytes = false } = request;
  const { token } = caller;
  const url = urlOf(caller, request);

  const { status, data, headers } = await axios
    .request<string | ArrayBuffer>({
      method,
      url,
      data: upload ? await formWith(upload) : body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        // False stops axios from labelling an empty POST as a form.
        'Content-Type': upload ? 'multipart/form-data' : body !== undefined && 'application/json',
      },
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      signal: request.signal,
      onDownloadProgress: request.onProgress,
      responseType: wantsBytes ? 'arraybuffer' : 'text',
      validateStatus: null,
      // Only Node reads these two, where the tests and the benchmark run this client.
      proxy: false,
      maxRedirects: 0,
    })
    .catch((error: unknown) => {
      const isTimeout = isAxiosError(error) && TIMEOUT_CODES.includes(error.code ?? '');
      throw isTimeout ? timedOut() : noConnection(error);
    });
  if (status === 204 || status === 304) return undefined;
  checkAnswer(status, headers['content-type'], () => data);
  return wantsBytes ? new Uint8Array(data as ArrayBuffer) : jsonOf(data);
};
