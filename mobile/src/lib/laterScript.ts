import { useEffect } from 'react';
import { create } from 'zustand';

import { noConnection } from './api/ApiError';
import { logError } from './errors/errorLog';

/**
 * A part of the web app that the first screen does without. It does not go through Suspense, which
 * holds what has loaded back for 300 ms.
 */
export function laterScript<Data>(fetchScript: () => Promise<Data>) {
  const useLoaded = create<{ data?: Data; error?: Error }>(() => ({}));

  const load = () =>
    fetchScript().then(
      (data) => useLoaded.setState({ data }),
      (error: unknown) => {
        logError('app.loadScreens', error);
        useLoaded.setState({ error: noConnection(error) });
      },
    );

  /** Loads it, and gives what `Fetched` takes. */
  function useScript() {
    const { data, error } = useLoaded();
    useEffect(() => {
      if (!useLoaded.getState().data) void load();
    }, []);
    return { data, error, refetch: load };
  }

  return { load, useScript, loaded: () => useLoaded.getState().data };
}
