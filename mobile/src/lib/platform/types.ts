import type { Ports } from '~/db/ports';

export interface System extends Pick<
  Ports,
  'lock' | 'peers' | 'hasNetwork' | 'inForeground' | 'newId' | 'sha256'
> {
  /** The server to use when the build names none. */
  defaultServer: string | null;
}
