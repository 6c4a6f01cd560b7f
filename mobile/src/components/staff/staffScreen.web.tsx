import { createElement, useEffect } from 'react';
import { create } from 'zustand';

import { Fetched } from '~/components/ui/Fetched';
import { noConnection } from '~/lib/api/ApiError';
import { logError } from '~/lib/errors/errorLog';

import type * as Screens from './screens';
import type * as Native from './staffScreen';

const useScreens = create<{ data?: typeof Screens; error?: Error }>(() => ({}));

// Not through Suspense, which holds a loaded screen back for 300 ms.
function load() {
  import('./screens').then(
    (data) => useScreens.setState({ data }),
    (error: unknown) => {
      logError('app.loadScreens', error);
      useScreens.setState({ error: noConnection(error) });
    },
  );
}

export const staffScreen: typeof Native.staffScreen = (name) =>
  function StaffScreen() {
    const { data, error } = useScreens();
    useEffect(load, []);
    return (
      <Fetched query={{ data, error, refetch: load }}>
        {(screens) => createElement(screens[name])}
      </Fetched>
    );
  };
