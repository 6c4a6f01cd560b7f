import { Refusal } from '@field-guide/core';
import { healthApi } from '@field-guide/core/api/health';

import { VERSION } from '../installation';
import { hasRoom } from '../services/diskSpace';
import type { Routes } from './serve';

export const healthRoutes: Routes = ({ serve }, context) => {
  serve(healthApi.check, ({ query }) => {
    if (query.disk !== 'ignore' && !hasRoom(context.settings.dataDir, 'files')) {
      const message = "The server's disk is nearly full, so uploads have stopped.";
      throw new Refusal(507, 'disk_full', message);
    }
    return { ok: true as const, version: VERSION, demo: context.demo !== null };
  });
};
