import { LIMITS, Refusal } from '@field-guide/core';
import { healthApi } from '@field-guide/core/api/health';

import { VERSION } from '../installation';
import { hasRoom } from '../services/diskSpace';
import type { Routes } from './serve';

export const healthRoutes: Routes = ({ serve }, context) => {
  serve(healthApi.check, ({ query }) => {
    // Uploads stop short of the reserve, by up to their own size.
    const takesUploads = hasRoom(context.settings.dataDir, 'files', LIMITS.uploadBytes);
    if (!takesUploads && query.disk !== 'ignore') {
      const message = "The server's disk is nearly full, so it is refusing uploads.";
      throw new Refusal(507, 'disk_full', message);
    }
    return { ok: true as const, version: VERSION, demo: context.demo !== null };
  });
};
