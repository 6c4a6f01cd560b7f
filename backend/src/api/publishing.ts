import { publishingApi } from '@field-guide/core/api/publishing';

import { publishSpecies } from '../services/content/publish';
import type { Routes } from './serve';

export const publishingRoutes: Routes = ({ serve }, context) => {
  serve(publishingApi.publishSpecies, async ({ body }) => ({
    changed: await publishSpecies(context, body.ids, body.published),
  }));
};
