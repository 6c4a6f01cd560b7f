import type { ReactNode } from 'react';

import { Fetched } from '~/components/ui/Fetched';
import { usePackedBase } from '~/lib/map/packedBase';

/** Holds its children back until the base map is here. On the web that is a script of its own. */
export function WithBaseMap({ children }: { children: ReactNode }) {
  const query = usePackedBase();
  return <Fetched query={query}>{() => children}</Fetched>;
}
