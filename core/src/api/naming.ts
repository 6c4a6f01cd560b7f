import * as z from 'zod';

import { speciesSchema } from '../schemas/content';
import { id } from '../schemas/fields';
import { taxonNameSchema } from '../schemas/review';
import { declareRoutes, idParams } from './route';

export const namingApi = declareRoutes('species', {
  listUnlisted: {
    method: 'GET',
    path: '/unlisted-animals',
    summary: 'List the names given to animals that are not in the guide, the most reported first',
    access: 'reviewer',
    answer: z.object({ items: z.array(z.object({ name: z.string(), sightings: z.number() })) }),
  },
  adoptUnlisted: {
    method: 'POST',
    path: '/species/:id/adopt',
    summary: "Give an unlisted animal's sightings to this species",
    access: 'reviewer',
    slow: true,
    params: idParams,
    body: z.object({ taxonName: taxonNameSchema }),
    answer: z.object({ moved: z.number() }),
  },
  mergeSpecies: {
    method: 'POST',
    path: '/species/:id/merge',
    summary: 'Merge this species into another, which is the answer',
    access: 'reviewer',
    slow: true,
    params: idParams,
    body: z.object({ intoId: id('The species to keep') }),
    answer: speciesSchema,
  },
});
