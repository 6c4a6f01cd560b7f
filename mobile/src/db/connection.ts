import { Refusal, type Health } from '@field-guide/core';
import { healthApi } from '@field-guide/core/api/health';
import { createStore } from 'zustand/vanilla';

import { isNoConnection, isUnexpectedAnswer, noConnection } from '~/lib/api/ApiError';
import { call } from '~/lib/api/calls';
import type { ApiRequest, Send } from '~/lib/api/types';

import type { Context } from './context';

export interface ServerState {
  url: string | null;
  isFixed: boolean;
  health: Health | null;
}

const SERVER_KEY = 'server';

/** People paste what their browser shows, which may be the web app's page. */
function serverUrlOf(address: string): string {
  const [, scheme = 'https', host] =
    /^(?:(https?):\/\/)?([\w.-]+(?::\d+)?)(?:[/?#]\S*)?$/.exec(address.trim().toLowerCase()) ?? [];
  if (!host) {
    throw new Refusal(400, 'invalid', 'Type the address like this: guide.example.org');
  }
  return `${scheme}://${host}`;
}

/** Which server the device talks to, and whether it can be reached. */
export function createConnection({ api, fixedServer, storage }: Context) {
  const server = createStore<ServerState>(() => ({
    url: fixedServer,
    isFixed: fixedServer !== null,
    health: null,
  }));
  const link = createStore(() => ({ hasNetwork: true, serverAnswers: true }));

  /** Tries even when the platform reports no network, which it also does for a server on loopback. */
  async function attempt(request: ApiRequest, token?: string): Promise<unknown> {
    const { url } = server.getState();
    if (!url) throw new Refusal(400, 'no_server', "Enter your server's address first.");
    const wasCutOff = !link.getState().hasNetwork;
    let answered = true;
    try {
      return await api({ server: url, token }, request);
    } catch (error) {
      answered = !isNoConnection(error);
      throw error;
    } finally {
      // A request that was called off says nothing about the link.
      if (request.signal?.aborted) answered = link.getState().serverAnswers;
      if (answered && wasCutOff) link.setState({ hasNetwork: true });
      if (answered !== link.getState().serverAnswers) link.setState({ serverAnswers: answered });
    }
  }

  async function send(request: ApiRequest, token?: string): Promise<unknown> {
    if (!link.getState().hasNetwork) throw noConnection();
    return attempt(request, token);
  }

  // A reviewer must be able to reach a server whose disk is full, to take something down.
  const askHealth = (sendOne: Send) =>
    call(sendOne, healthApi.check, { query: { disk: 'ignore' }, timeoutMs: 10_000 });

  return {
    server,
    link,
    attempt,
    send,

    async load() {
      if (fixedServer) return;
      const stored = await storage.read<{ url: string }>(SERVER_KEY, (value) => value.url);
      server.setState({ url: stored?.url ?? null });
    },

    async checkHealth() {
      server.setState({ health: await askHealth(attempt) });
    },

    async connect(address: string) {
      const url = serverUrlOf(address);
      const health = await askHealth((request) => api({ server: url }, request)).catch(
        (cause: unknown) => {
          if (isUnexpectedAnswer(cause)) throw cause;
          const message = `No field guide answered at ${url}. Check the address and your connection.`;
          throw Object.assign(new Refusal(404, 'no_server', message), { cause });
        },
      );
      await storage.write(SERVER_KEY, { url });
      server.setState({ url, health });
      link.setState({ hasNetwork: true, serverAnswers: true });
    },
  };
}

export type Connection = ReturnType<typeof createConnection>;
