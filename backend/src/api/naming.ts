import { namingApi } from '@field-guide/core/api/naming';

import { mergeSpecies } from '../services/content/mergeSpecies';
import { oneAtATime } from '../services/imports/occurrences/store';
import { adoptUnlisted, listUnlisted } from '../services/review/unlisted';
import type { Routes } from './serve';

export const namingRoutes: Routes = ({ serve }, context) => {
  serve(namingApi.listUnlisted, () => ({ items: listUnlisted(context.db) }));
  serve(namingApi.adoptUnlisted, async ({ params, body }) => ({
    moved: await adoptUnlisted(context, params.id, body.taxonName),
  }));
  serve(namingApi.mergeSpecies, ({ params, body }) =>
    oneAtATime(context, () => mergeSpecies(context, params.id, body.intoId)),
  );
};
