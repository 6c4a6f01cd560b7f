import { healthSchema } from '@field-guide/core';

import { VERSION } from '../installation';
import { answers, type Routes } from './routing';

export const healthRoutes: Routes = (app, context) => {
  app.get(
    '/health',
    { schema: { tags: ['server'], summary: 'Check the server', response: answers(healthSchema) } },
    () => ({ ok: true as const, version: VERSION, demo: context.demo !== null }),
  );
};
