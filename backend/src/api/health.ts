import { healthApi } from '@field-guide/core/api/health';

import { VERSION } from '../installation';
import type { Routes } from './serve';

export const healthRoutes: Routes = ({ serve }, context) => {
  serve(healthApi.check, () => ({
    ok: true as const,
    version: VERSION,
    demo: context.demo !== null,
  }));
};
