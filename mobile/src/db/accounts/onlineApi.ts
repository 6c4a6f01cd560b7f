import type { ApiRequest, PickedFile, Query } from '~/lib/api/types';

import type { AccountList } from './accountList';

const TRANSFER_TIMEOUT_MS = 30 * 60_000;

/** Calls as the signed-in user, for the tools that need a connection. */
export function createOnlineApi(accountList: AccountList) {
  async function send<Answer>(request: ApiRequest) {
    return (await accountList.senderFor(accountList.requireActive())(request)) as Answer;
  }
  const transfer = { timeoutMs: TRANSFER_TIMEOUT_MS };

  return {
    get: <Answer>(path: string, query?: Query) => send<Answer>({ method: 'GET', path, query }),
    post: <Answer>(path: string, body?: unknown) => send<Answer>({ method: 'POST', path, body }),
    put: <Answer>(path: string, body: unknown) => send<Answer>({ method: 'PUT', path, body }),
    patch: <Answer>(path: string, body: unknown) => send<Answer>({ method: 'PATCH', path, body }),
    delete: <Answer>(path: string, query?: Query) =>
      send<Answer>({ method: 'DELETE', path, query }),
    /** A POST that the server may work on for minutes, such as an import. */
    run: <Answer>(path: string, body?: unknown) =>
      send<Answer>({ method: 'POST', path, body, ...transfer }),
    upload: <Answer>(path: string, upload: PickedFile, query?: Query) =>
      send<Answer>({ method: 'POST', path, query, upload, ...transfer }),
    download: (path: string, query?: Query) =>
      send<Uint8Array>({ method: 'GET', path, query, wantsBytes: true, ...transfer }),
  };
}
