export type Query = Record<string, string | number | boolean | undefined>;

/** A file to upload. A browser gives its content as `file`; a phone reads it from `uri`. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
  file?: Blob;
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Query;
  body?: unknown;
  upload?: PickedFile;
  /** Answer with a Uint8Array, not with parsed JSON. */
  wantsBytes?: boolean;
  timeoutMs?: number;
}

export interface Caller {
  server: string;
  token?: string;
}

/** Resolves with the answer (undefined for 204 and 304), and rejects with an ApiError. */
export type ApiClient = (caller: Caller, request: ApiRequest) => Promise<unknown>;

/** An ApiClient that already knows who is calling. */
export type Send = (request: ApiRequest) => Promise<unknown>;
