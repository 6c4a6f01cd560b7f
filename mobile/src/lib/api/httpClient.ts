import { errorSchema } from '@field-guide/core';
import axios, { isAxiosError, type AxiosResponse } from 'axios';

import { ApiError, noConnection, timedOut } from './ApiError';
import type { ApiClient, PickedFile } from './types';

const DEFAULT_TIMEOUT_MS = 30_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

async function formWith({ uri, name, mimeType, file }: PickedFile): Promise<FormData> {
  const form = new FormData();
  if (file) {
    form.append('file', file, name);
  } else if (/^(blob|data):/.test(uri)) {
    form.append('file', await (await fetch(uri)).blob(), name);
  } else {
    // React Native's FormData streams a part of this shape from the disk.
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

function answerOf(response: AxiosResponse<string | ArrayBuffer>, wantsBytes: boolean): unknown {
  const { status, data, headers } = response;
  if (status === 204 || status === 304) return undefined;
  if (status >= 300) {
    const { data: refusal, error } = errorSchema.safeParse(jsonOf(data));
    if (!refusal) throw noConnection(error);
    throw new ApiError(status, refusal.code, refusal.message, refusal.current);
  }
  if (!wantsBytes) return jsonOf(data);
  if (String(headers['content-type']).includes('text/html')) throw noConnection();
  return new Uint8Array(data as ArrayBuffer);
}

export const httpClient: ApiClient = async ({ server, token }, request) => {
  const { method, path, query, body, upload, wantsBytes = false } = request;
  // Paths also come out of records, and the token must go to this server alone.
  if (!path.startsWith('/')) throw new ApiError(404, 'not_found', 'That file was not found.');

  const response = await axios
    .request<string | ArrayBuffer>({
      method,
      url: server + path,
      params: query,
      data: upload ? await formWith(upload) : body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        // False stops axios from labelling an empty POST as a form.
        'Content-Type': upload ? 'multipart/form-data' : body !== undefined && 'application/json',
      },
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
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
  return answerOf(response, wantsBytes);
};
