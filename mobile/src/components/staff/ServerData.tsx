import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { logAs } from '~/lib/errors/errorLog';

/** Wraps the tools that need a connection. What they fetched goes when they close. */
export function ServerData({ children }: { children: ReactNode }) {
  const [client] = useState(
    () =>
      // With no connection these tools say so at once; they never wait or send later.
      new QueryClient({
        queryCache: new QueryCache({ onError: logAs('server.fetch') }),
        defaultOptions: {
          queries: { networkMode: 'always', retry: false },
          mutations: { networkMode: 'always' },
        },
      }),
  );
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
