import { RECORD_KINDS } from '@field-guide/core';
import { recordApi } from '@field-guide/core/api/resources';

import type { Context } from '../context';
import { freeSpareRoomIfFull, requireRoom } from '../services/diskSpace';
import type { App } from './routing';

const RECORD_PATHS = new Set<string | undefined>(
  RECORD_KINDS.map((kind) => recordApi(kind).save.path),
);

/** Keeps the last of the disk for the requests that take something away. */
export function guardDisk(app: App, { settings: { dataDir } }: Context): void {
  // For every request, since even a read may renew its token or bring the guide up to date.
  app.addHook('onRequest', async () => freeSpareRoomIfFull(dataDir));
  app.addHook('preHandler', async ({ method, routeOptions }) => {
    if (method === 'PUT' && RECORD_PATHS.has(routeOptions.url)) requireRoom(dataDir, 'records');
  });
}
