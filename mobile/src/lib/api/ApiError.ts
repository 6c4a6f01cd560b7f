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

export function noConnection(cause?: unknown): ApiError {
  const message = 'The server cannot be reached. Check your connection and try again.';
  return Object.assign(new ApiError(NO_CONNECTION, 'no_connection', message), { cause });
}

export function timedOut(): ApiError {
  const message = 'The server took too long to answer. Check your connection and try again.';
  return new ApiError(NO_CONNECTION, 'timeout', message);
}

/** The server answered, in a shape that this app cannot read. It is retried, like a 5xx. */
export function unexpectedAnswer(cause: unknown): ApiError {
  const message =
    "The app cannot read the server's answer. Update the app, or tell whoever runs the server.";
  return Object.assign(new ApiError(502, 'unexpected_answer', message), { cause });
}

export const isUnexpectedAnswer = (error: unknown) =>
  error instanceof ApiError && error.code === 'unexpected_answer';

export const isNoConnection = (error: unknown) => error instanceof ApiError && error.noConnection;

export const isUnauthorized = (error: unknown) => error instanceof ApiError && error.status === 401;

/** Whether the server has turned the request down, so that sending it again would not help. */
export function isRefused(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTemporary && !isUnauthorized(error);
}
