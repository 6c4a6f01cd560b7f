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
  /** With `wantsBytes`: a phone answers with a DownloadedFile instead. */
  toFile?: boolean;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Called whenever more of the answer has arrived. */
  onProgress?: () => void;
}

/** A temporary file, which whoever asked for it must move or discard. */
export interface DownloadedFile {
  uri: string;
  bytes(): Promise<Uint8Array>;
  discard(): void;
}

export type Download = Uint8Array | DownloadedFile;

export const isOnDisk = (download: Download): download is DownloadedFile => 'uri' in download;

export interface Caller {
  server: string;
  token?: string;
}

/** Resolves with the answer (undefined for 204 and 304), and rejects with an ApiError. */
export type ApiClient = (caller: Caller, request: ApiRequest) => Promise<unknown>;

/** An ApiClient that already knows who is calling. */
export type Send = (request: ApiRequest) => Promise<unknown>;
