import { Refusal } from '@field-guide/core';

const NO_CONNECTION = 0;

/** A request that did not succeed. The message is fit to show. */
export class ApiError extends Refusal {
  override name = 'ApiError';

  /** No answer came, or it came from something else, such as a Wi-Fi login page. */
  get noConnection(): boolean {
    return this.status === NO_CONNECTION;
  }

  /** Whether the same request may succeed later. */
  get isTemporary(): boolean {
    return this.noConnection || this.status >= 500 || this.status === 408 || this.status === 429;
  }
}

export function noConnection(): ApiError {
  const message = 'The server cannot be reached. Check your connection and try again.';
  return new ApiError(NO_CONNECTION, 'no_connection', message);
}

export function timedOut(): ApiError {
  const message = 'The server took too long to answer. Check your connection and try again.';
  return new ApiError(NO_CONNECTION, 'timeout', message);
}

export const isNoConnection = (error: unknown) => error instanceof ApiError && error.noConnection;

export const isUnauthorized = (error: unknown) => error instanceof ApiError && error.status === 401;

/** Whether the server has turned the request down, so that sending it again would not help. */
export function isRefused(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTemporary && !isUnauthorized(error);
}
