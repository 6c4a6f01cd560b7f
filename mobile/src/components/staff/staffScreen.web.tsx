import { createElement } from 'react';

import { Fetched } from '~/components/ui/Fetched';
import { laterScript } from '~/lib/laterScript';

import type * as Native from './staffScreen';

const { useScript } = laterScript(() => import('./screens'));

export const staffScreen: typeof Native.staffScreen = (name) =>
  function StaffScreen() {
    const query = useScript();
    return <Fetched query={query}>{(screens) => createElement(screens[name])}</Fetched>;
  };
